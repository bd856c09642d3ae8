/** Ends a subscription, timer or claim. Calling it again does nothing. */
export type Cancel = () => void;
