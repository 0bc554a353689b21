/** `message` is displayed beside the field. */
export type FieldResult<Value> = { ok: true; value: Value } | { ok: false; message: string };
