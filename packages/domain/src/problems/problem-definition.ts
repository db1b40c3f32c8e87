/** An HTTP status and the user's message, which can insert the problem's details as `{{name}}`. */
export type ProblemDefinitions = Record<string, { status: number; en: string; he: string }>;
