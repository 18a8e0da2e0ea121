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

export interface Failure {
  ok: false;
  message: string;
  fields: FieldErrors;
}

export type Outcome<Value = unknown> = { ok: true; value: Value } | Failure;

export const failureOf = ({ message, fields }: Refusal): Failure => ({
  ok: false,
  message,
  fields,
});

/** Runs a rule, and answers with its result or its refusal. */
export function attempt<Value>(rule: () => Value): Outcome<Value> {
  try {
    return { ok: true, value: rule() };
  } catch (error) {
    if (error instanceof Refusal) return failureOf(error);
    throw error;
  }
}
