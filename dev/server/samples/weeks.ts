import type { EventDetails, Question } from "@picture-steps/core/records";
import type { StarterName } from "@picture-steps/core/starter-pictures";

type SampleQuestion = Pick<Question, "type" | "prompt"> & {
  options?: Record<string, StarterName>;
  /** Past answers are drawn from these. */
  answers: string[];
};

/** Daily, unless it has `weekdays` (0 is Sunday) or happens once, `inDays` from today. */
export type Activity = Partial<
  Pick<EventDetails, "description" | "durationMin" | "reminderOffsetMin">
> & {
  /** Without a `picture`, it names the ready-made routine to follow. */
  title: string;
  picture?: StarterName;
  time: string;
  weekdays?: number[];
  inDays?: number;
  /** Counted in weeks from tomorrow: 0 is the seven days to come, -1 the seven before. */
  cancelledWeeks?: number[];
  questions?: SampleQuestion[];
};

const afterWalk: SampleQuestion[] = [
  {
    type: "yesno",
    prompt: "Did you walk the whole way?",
    answers: ["yes", "yes", "yes", "no"],
  },
  {
    type: "choice",
    prompt: "How do you feel now?",
    options: { Happy: "happy", Okay: "okay", Tired: "tired" },
    answers: ["Happy", "Happy", "Okay", "Tired"],
  },
  {
    type: "text",
    prompt: "What did you see?",
    answers: [
      "Ducks on the pond",
      "A big brown dog",
      "The digger by the school",
      "My neighbour. We said hello.",
      "A fire engine",
    ],
  },
];

export const samsWeek: Activity[] = [
  { title: "Get dressed", time: "07:30" },
  {
    title: "Take tablets",
    time: "08:00",
    description: "The tablet box is on the kitchen shelf.",
  },
  { title: "Brush teeth", time: "08:30" },
  {
    title: "Take the bus",
    time: "09:15",
    weekdays: [1, 2, 3, 4],
    durationMin: 35,
    reminderOffsetMin: 10,
    description: "Bus 14 to the garden centre.",
  },
  {
    title: "Work at the garden centre",
    picture: "plant",
    time: "10:00",
    weekdays: [1, 2, 3, 4],
    durationMin: 240,
    description: "Your gloves are in your locker.",
  },
  {
    title: "Swimming",
    picture: "swim",
    time: "10:30",
    weekdays: [5],
    durationMin: 60,
    reminderOffsetMin: 30,
    description: "Maria picks you up. Bring a towel.",
    cancelledWeeks: [-3, 0],
  },
  { title: "Wash clothes", time: "10:00", weekdays: [6] },
  { title: "Make a sandwich", time: "12:30", weekdays: [5, 6, 0] },
  {
    title: "Dentist",
    picture: "tooth",
    time: "14:45",
    inDays: 5,
    durationMin: 30,
    reminderOffsetMin: 30,
    description: "The dentist will only look. Maria comes with you.",
  },
  {
    title: "Go for a walk",
    time: "16:00",
    weekdays: [0, 2, 4, 6],
    durationMin: 30,
    reminderOffsetMin: 5,
    questions: afterWalk,
  },
  { title: "Dinner", picture: "dinner", time: "18:00", durationMin: 45 },
  { title: "Go to bed", time: "22:00", reminderOffsetMin: 15 },
];

export const priyasWeek: Activity[] = [
  { title: "Take a shower", time: "08:00" },
  { title: "Take tablets", time: "09:00" },
  {
    title: "Painting group",
    picture: "painting",
    time: "13:00",
    weekdays: [1, 3],
    durationMin: 90,
  },
  { title: "Make tea", time: "15:00" },
  { title: "Feed the dog", picture: "dog", time: "17:30" },
];

export const tomsWeek: Activity[] = [
  { title: "Breakfast", picture: "breakfast", time: "08:00", durationMin: 30 },
  { title: "Brush teeth", time: "08:45" },
  { title: "Chair exercises", time: "11:00", weekdays: [1, 3, 5] },
  {
    title: "Listen to music",
    picture: "music",
    time: "19:00",
    durationMin: 45,
  },
];
