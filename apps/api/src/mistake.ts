/** Something that the operator can put right. The command prints the message as its one line. */
export class Mistake extends Error {}
