import type { StarterName } from "@picture-steps/core/starter-pictures";

export type ReadyMadeRoutine = {
  title: string;
  group: "living" | "exercise";
  picture: StarterName;
  steps: { text: string; picture: StarterName; durationSec?: number }[];
};

// One action a step. Neighbouring steps never share a picture, so that someone
// who cannot read sees that the step has changed.
export const readyMadeRoutines: ReadyMadeRoutine[] = [
  {
    title: "Brush teeth",
    group: "living",
    picture: "toothbrush",
    steps: [
      { text: "Wet your toothbrush.", picture: "water" },
      { text: "Put a little toothpaste on the brush.", picture: "toothbrush" },
      { text: "Brush your top teeth.", picture: "teeth", durationSec: 60 },
      { text: "Brush your bottom teeth.", picture: "tooth", durationSec: 60 },
      { text: "Spit into the sink.", picture: "mouth" },
      { text: "Rinse your toothbrush.", picture: "toothbrush" },
      { text: "Turn off the tap.", picture: "tap" },
    ],
  },
  {
    title: "Take a shower",
    group: "living",
    picture: "shower",
    steps: [
      { text: "Take off your clothes.", picture: "t-shirt" },
      { text: "Turn on the shower.", picture: "shower" },
      {
        text: "Check with your hand that the water is not too hot.",
        picture: "hands",
      },
      {
        text: "Wash your hair with shampoo.",
        picture: "wash-hair",
        durationSec: 60,
      },
      { text: "Wash your body with soap.", picture: "soap", durationSec: 120 },
      {
        text: "Rinse off all the bubbles.",
        picture: "bubbles",
        durationSec: 60,
      },
      { text: "Turn off the shower.", picture: "shower" },
      { text: "Dry yourself with a towel.", picture: "towel" },
    ],
  },
  {
    title: "Get dressed",
    group: "living",
    picture: "t-shirt",
    steps: [
      { text: "Put on clean underwear.", picture: "underwear" },
      { text: "Put on clean socks.", picture: "socks" },
      { text: "Put on your top.", picture: "t-shirt" },
      { text: "Put on your trousers.", picture: "trousers" },
      { text: "Check your clothes in the mirror.", picture: "mirror" },
      { text: "Put dirty clothes in the basket.", picture: "laundry" },
    ],
  },
  {
    title: "Take tablets",
    group: "living",
    picture: "tablets",
    steps: [
      { text: "Fill a glass with water.", picture: "tap" },
      { text: "Check what day it is.", picture: "calendar" },
      {
        text: "Find this day and time on your tablet box. If that part is empty, stop and ask for help.",
        picture: "tablet-box",
      },
      { text: "Take out only those tablets.", picture: "tablets" },
      { text: "Swallow them one at a time with water.", picture: "mouth" },
      { text: "Put the tablet box away.", picture: "tablet-box" },
    ],
  },
  {
    title: "Make tea",
    group: "living",
    picture: "hot-drink",
    steps: [
      { text: "Fill the kettle halfway with cold water.", picture: "tap" },
      { text: "Switch on the kettle.", picture: "press-button" },
      { text: "Put a tea bag in your cup.", picture: "cup" },
      { text: "Wait until the kettle switches off.", picture: "wait" },
      {
        text: "Pour the water slowly into the cup. It is very hot.",
        picture: "kettle",
      },
      {
        text: "Wait for the tea to get dark.",
        picture: "wait",
        durationSec: 180,
      },
      { text: "Take out the tea bag with a spoon.", picture: "spoon" },
      { text: "Wait for the tea to cool.", picture: "wait", durationSec: 600 },
      { text: "Drink your tea in small sips.", picture: "hot-drink" },
    ],
  },
  {
    title: "Make a sandwich",
    group: "living",
    picture: "sandwich",
    steps: [
      {
        text: "Wash your hands with soap.",
        picture: "wash-hands",
        durationSec: 20,
      },
      { text: "Take out a plate.", picture: "dinner" },
      { text: "Put two slices of bread on the plate.", picture: "bread" },
      { text: "Spread butter on the bread.", picture: "butter" },
      { text: "Put cheese on one slice.", picture: "cheese" },
      { text: "Put the other slice on top.", picture: "sandwich" },
      { text: "Put the butter and cheese in the fridge.", picture: "butter" },
    ],
  },
  {
    title: "Wash clothes",
    group: "living",
    picture: "washing-machine",
    steps: [
      { text: "Carry the basket to the washing machine.", picture: "laundry" },
      { text: "Empty all the pockets.", picture: "trousers" },
      { text: "Put the clothes in the machine.", picture: "t-shirt" },
      {
        text: "Put one scoop of washing powder in the drawer.",
        picture: "bubbles",
      },
      { text: "Close the door of the machine.", picture: "washing-machine" },
      { text: "Press the start button.", picture: "press-button" },
      { text: "Wash your hands.", picture: "wash-hands", durationSec: 20 },
    ],
  },
  {
    title: "Take the bus",
    group: "living",
    picture: "bus",
    steps: [
      { text: "Put your ticket in your bag.", picture: "bag" },
      {
        text: "Walk to the bus stop. Cross roads only at a crossing.",
        picture: "walk",
      },
      {
        text: "Wait at the bus stop, away from the road.",
        picture: "bus-stop",
      },
      { text: "Check the number on the bus.", picture: "look" },
      { text: "Get on your bus when it has stopped.", picture: "bus" },
      { text: "Show your ticket.", picture: "ticket" },
      { text: "Sit down.", picture: "seat" },
      {
        text: "Press the stop button when your stop is next.",
        picture: "press-button",
      },
      { text: "Pick up your bag.", picture: "bag" },
      { text: "Get off when the bus has stopped.", picture: "bus-stop" },
      { text: "Stay on the pavement until the bus has gone.", picture: "wait" },
    ],
  },
  {
    title: "Go to bed",
    group: "living",
    picture: "bed",
    steps: [
      { text: "Lock the front door.", picture: "key" },
      { text: "Go to the toilet.", picture: "toilet" },
      { text: "Wash your hands.", picture: "wash-hands", durationSec: 20 },
      { text: "Brush your teeth.", picture: "toothbrush", durationSec: 120 },
      { text: "Put on your night clothes.", picture: "t-shirt" },
      { text: "Plug in your phone.", picture: "charger" },
      { text: "Get into bed.", picture: "bed" },
      { text: "Turn off the light.", picture: "light" },
    ],
  },
  {
    title: "Go for a walk",
    group: "exercise",
    picture: "walk",
    steps: [
      { text: "Put on your shoes.", picture: "shoes" },
      { text: "Put on your coat.", picture: "coat" },
      { text: "Take your phone with you.", picture: "phone" },
      { text: "Lock the door behind you.", picture: "key" },
      {
        text: "Walk on streets you know. Only cross the road at a crossing.",
        picture: "walk",
        durationSec: 600,
      },
      { text: "Walk back home.", picture: "home" },
      { text: "Drink some water.", picture: "water-bottle" },
    ],
  },
  {
    title: "Stretch",
    group: "exercise",
    picture: "arms-up",
    steps: [
      {
        text: "Stand with your feet apart. Stop if anything hurts.",
        picture: "stand",
      },
      { text: "Reach both arms up.", picture: "arms-up", durationSec: 15 },
      {
        text: "Lean gently to one side.",
        picture: "lean-left",
        durationSec: 15,
      },
      {
        text: "Lean gently to the other side.",
        picture: "lean-right",
        durationSec: 15,
      },
      { text: "Shake your hands.", picture: "hands", durationSec: 15 },
      { text: "Sit down.", picture: "chair" },
      {
        text: "Breathe slowly in and out.",
        picture: "breathe",
        durationSec: 30,
      },
    ],
  },
  {
    title: "Chair exercises",
    group: "exercise",
    picture: "chair",
    steps: [
      {
        text: "Sit on a steady chair. Stop if anything hurts.",
        picture: "chair",
      },
      { text: "Tap your feet on the floor.", picture: "foot", durationSec: 30 },
      { text: "Lift one knee at a time.", picture: "leg", durationSec: 30 },
      { text: "Bend your arms up and down.", picture: "arm", durationSec: 30 },
      { text: "Reach both arms up.", picture: "arms-up", durationSec: 15 },
      {
        text: "Breathe slowly in and out.",
        picture: "breathe",
        durationSec: 30,
      },
      { text: "Drink some water.", picture: "water-bottle" },
    ],
  },
];
