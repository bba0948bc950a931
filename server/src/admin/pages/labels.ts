/** The words for stored values. A template uses a group both to show a value and as the options of a select. */
export const LABELS = {
  discipline: { "4way": "4-way", "8way": "8-way" },
  section: { basics: "Basics", blocks: "Blocks", randoms: "Randoms", exits: "Exits", training: "Training" },
  level: { all: "All levels", beginner: "Beginner", advanced: "Advanced" },
  access: { subscribers: "Subscribers", free: "Everyone" },
  itemType: {
    video: "Video",
    article: "Article",
    pictures: "Pictures",
    continuity_plan: "Continuity plan",
    chart: "Exit chart",
  },
  itemState: { draft: "Draft", scheduled: "Scheduled", published: "Published", withdrawn: "Withdrawn" },
  technique: { on_level: "On level", vertical: "Vertical" },
  planColumn: { grips: "Grips", partner: "Partner", turn: "Turn", key: "Key" },
  questionStatus: { sent: "Unanswered", answered: "Answered", closed: "Closed" },
  plan: { four_way: "4-way", eight_way: "8-way" },
};
