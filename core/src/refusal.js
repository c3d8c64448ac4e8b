/** A "no" that is fit to show to a person. `code` is one of the API's error codes. */
export class Refusal extends Error {
  constructor(code, message, fields) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.fields = fields;
  }
}

export const invalid = (fields) => new Refusal('invalid', Object.values(fields)[0], fields);
