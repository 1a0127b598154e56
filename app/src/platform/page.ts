/** Names the browser's tab and tells screen readers the page's language. A phone has neither. */
export const describePage: (title: string, language: string) => void = () => undefined;

/** Props that make the space bar work on checkboxes, switches, radios and tabs in a browser. */
export const PRESS_ON_SPACE: object = {};
