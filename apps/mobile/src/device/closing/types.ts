/** Has a browser ask before the page is closed. Gives the function that stops it. */
export type AskBeforeClosing = () => () => void;
