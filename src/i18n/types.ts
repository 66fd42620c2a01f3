interface PluralMessage {
  /** Chinese and Japanese have only `other`. */
  one?: string;
  other: string;
}

/** A category named `other` is not a plural, so a plural is recognized by its English `one`. */
interface EnglishPlural {
  one: string;
  other: string;
}

/** The shape that every language must give to an English namespace. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string
    : Source[Key] extends EnglishPlural
      ? PluralMessage
      : Translation<Source[Key]>;
};

export type MessagePath<Source> = {
  [Key in keyof Source & string]: Source[Key] extends string | EnglishPlural
    ? Key
    : `${Key}.${MessagePath<Source[Key]>}`;
}[keyof Source & string];

type MessageAt<Source, Path> =
  Path extends `${infer Key extends keyof Source & string}.${infer Rest}`
    ? MessageAt<Source[Key], Rest>
    : Path extends keyof Source
      ? Source[Path]
      : never;

type Placeholder<Message> = Message extends EnglishPlural
  ? 'count' | Placeholder<Message['other']>
  : Message extends `${string}{{${infer Name}}}${infer Rest}`
    ? Name | Placeholder<Rest>
    : never;

/** No argument for a plain message; one object with every placeholder otherwise. */
export type MessageArguments<Source, Path> = [Placeholder<MessageAt<Source, Path>>] extends [never]
  ? []
  : [values: Record<Placeholder<MessageAt<Source, Path>>, string | number>];
