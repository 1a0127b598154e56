export const photos = {
  photo: 'Photo',
  add: 'Add a photo',
  camera: 'Take a photo',
  gallery: 'Choose from gallery',
  cameraDenied:
    "The camera is turned off for this app. Choose a photo from your gallery, or allow the camera in your phone's settings.",
  unreadable: "We couldn't open that as a photo. Try a JPEG, PNG or WebP.",
  preparing: 'Preparing your photo…',
  sending: 'Sending photo',
  sendingShare: 'Sending photo… {{percent}}%',
  notSent: 'Photo not sent',
  kept: 'It is kept on this device.',
  discard: 'Discard',
} as const;
