/** The screen that each kind of draft is edited in. */
export const editorScreens = {
  event: "EventEditor",
  instruction: "InstructionEditor",
  survey: "SurveyBuilder",
} as const;
