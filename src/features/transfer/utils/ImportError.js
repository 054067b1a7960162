/** A file that cannot be imported. The message names the cause and is shown to the user. */
export class ImportError extends Error {
  name = 'ImportError';
}

/**
 * A file with two valid readings. `question` is `{ key, title, text, options: [{ value, label, detail }] }`;
 * read the file again with the chosen value in `answers[key]`.
 */
export class AmbiguityError extends ImportError {
  name = 'AmbiguityError';

  constructor(question) {
    super(question.text);
    this.question = question;
  }
}
