/** Props of the web view, a component that the entry hands to the root. */
export interface PageViewProps {
  url: string;
  /** The view's accessible name. */
  title: string;
  /** Asked before every navigation; a refused address opens nowhere. */
  allows(url: string): boolean;
  onLoaded(): void;
  /** May follow `onLoaded`, as on Android, and then overrules it. */
  onFailed(): void;
}
