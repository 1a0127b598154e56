export async function shareText(text: string): Promise<boolean> {
  if (!('share' in navigator)) return false;
  return navigator.share({ text }).then(
    () => true,
    // Closing the sheet is an answer, not a failure.
    (error: Error) => error.name === 'AbortError',
  );
}
