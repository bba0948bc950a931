/** What a page says after a change. The URL carries only the name, so a link cannot put other text on a page. */
export const NOTICES = {
  replied: { tone: "success", text: "Reply sent. The athlete gets an email too." },
  "email-failed": { tone: "warning", text: "Your reply is in the app, but the email could not be sent." },
  "replied-and-closed": { tone: "success", text: "Reply sent and thread closed. The athlete gets an email too." },
  closed: { tone: "success", text: "Thread closed." },
  saved: { tone: "success", text: "Saved." },
  "saved-as-past": {
    tone: "warning",
    text: "Saved, but its last day has passed. Check the year if it is still to come.",
  },
  published: { tone: "success", text: "Published. Athletes can see it now." },
  "not-all-published": {
    tone: "warning",
    text: "A video had already left this list and was not changed. Check its status in the library.",
  },
  "kept-as-draft": { tone: "success", text: "Kept as a draft in the library." },
  scheduled: { tone: "success", text: "Scheduled." },
  withdrawn: { tone: "success", text: "Withdrawn. It leaves each phone the next time the app connects." },
  deleted: { tone: "success", text: "Deleted." },
  "not-deleted": { tone: "warning", text: "Not deleted: this item has just been published. Withdraw it first." },
  granted: { tone: "success", text: "Plan granted." },
  revoked: { tone: "success", text: "Granted plans revoked." },
};

export type NoticeName = keyof typeof NOTICES;
