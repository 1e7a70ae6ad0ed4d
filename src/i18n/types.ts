type SingularKey = `${string}_one`;

/** The shape of an English area. `_one` forms are optional, since Korean and Japanese have none. */
export type Translation<Source> = Source extends string
  ? string
  : { [Key in Exclude<keyof Source, SingularKey>]: Translation<Source[Key]> } & {
      [Key in Extract<keyof Source, SingularKey>]?: string;
    };
