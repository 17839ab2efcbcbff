export interface PickedPhoto {
  uri: string;
  appendTo: (formData: FormData, fieldName: string) => void;
}

export interface PhotoPicker {
  /** Resolves to undefined when the user cancels. */
  pickPhoto: () => Promise<PickedPhoto | undefined>;
}
