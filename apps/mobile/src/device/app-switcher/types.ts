/** Keeps the screen out of the app switcher's picture. Gives the function that stops it. */
export type HideFromAppSwitcher = () => () => void;
