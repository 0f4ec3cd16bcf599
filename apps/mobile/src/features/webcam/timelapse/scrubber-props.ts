export interface ScrubberProps {
  label: string;
  position: number;
  last: number;
  /** What a screen reader says of the position. */
  valueText: string;
  onSeek(position: number): void;
}
