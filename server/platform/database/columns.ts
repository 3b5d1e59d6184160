/** Booleans are stored as 0 or 1, and lists and objects as JSON text, so that both databases read alike. */
export type Flag = 0 | 1;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

export type Json<Value> = string & { readonly holds: Value };
export const toJson = <Value>(value: Value) => JSON.stringify(value) as Json<Value>;
export const fromJson = <Value>(text: Json<Value>) => JSON.parse(text) as Value;
