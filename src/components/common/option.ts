/** One choice of a segmented control, a picker or an option sheet. */
export interface Option<Value> {
  value: Value;
  label: string;
}
