export type TaskName = 'insight' | 'recommend' | 'triggers' | 'report';

/** One language's instructions: the part that every call begins with, and one part a task. */
export type Prompts = Record<'voice' | TaskName, string>;
