export const PHONE_SIZES = ['small', 'medium', 'large'] as const;
export type PhoneSize = (typeof PHONE_SIZES)[number];

/** Lengths are in dp. */
export interface PhoneModel {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
  cornerRadius: number;
  keyboardHeight: number;
}

/** The first iPhone SE, the iPhone 14 and the iPhone 15 Pro Max. */
export const PHONE_MODELS: Record<PhoneSize, PhoneModel> = {
  small: { width: 320, height: 568, topInset: 20, bottomInset: 0, cornerRadius: 8, keyboardHeight: 253 },
  medium: { width: 390, height: 844, topInset: 47, bottomInset: 34, cornerRadius: 47, keyboardHeight: 336 },
  large: { width: 430, height: 932, topInset: 59, bottomInset: 34, cornerRadius: 55, keyboardHeight: 346 },
};
