export type FieldErrors = Partial<Record<string, string>>;

/** A rule said no. The message is for the user, and belongs beside a field where one is named. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly fields: FieldErrors = {},
  ) {
    super(message);
  }
}

export const fieldRefusal = (field: string, message: string): Refusal =>
  new Refusal(message, { [field]: message });
