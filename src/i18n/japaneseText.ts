/** The keys of an English text object, less the singular forms, which Japanese does not have. */
export type JapaneseText<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : JapaneseText<English[Key]>;
};
