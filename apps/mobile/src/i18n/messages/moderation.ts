import { defineMessages } from "@canyon-topo/core";

export const moderationMessages = defineMessages(
  {
    queue: "Moderation Queue",
    moderatorsOnly: "Only moderators see this page",
    tabs: { waiting: "Waiting", decided: "Decided", log: "Log" },
    empty: {
      waiting: "Nothing is waiting",
      decided: "Nothing has been decided",
      log: "No action has been taken",
    },
    more: "Show more",
    target: { report: "Report", canyon: "Canyon", user: "Person" },
    flags_one: "{{count}} flag",
    flags_other: "{{count}} flags",
    hiddenWarning: "Hidden warning",
    authorBanned: "Author banned",
    banned: "A moderator has barred you from posting",
    reasonsGiven: "Flagged because",
    formerModerator: "a former moderator",
    openCanyon: "Open the canyon",
    reason: "Reason",
    optionalReason: "Reason (optional)",
    usualReasons: {
      wrong: "Wrong or unsafe",
      abusive: "Abusive",
      spam: "Spam",
      copied: "Copied without permission",
    },
    flag: {
      action: "Flag",
      report: "Flag this report",
      canyon: "Flag this canyon",
      user: "Flag {{nickname}}",
      body: "Moderators read your reason. The author is not told who flagged.",
      reportBody:
        "Moderators read your reason, and {{flags}} people’s flags hide the report until they decide. If conditions have simply changed, write a report instead.",
      done: "Flagged for the moderators",
    },
    action: { hide: "Hide", restore: "Restore", unpublish: "Unpublish", ban: "Ban" },
    done: { hide: "Hidden", restore: "Restored", unpublish: "Unpublished", ban: "Banned" },
    effect: {
      hide: "The report and its photos leave every list. Its author sees your reason.",
      restore:
        "This clears the flags and lifts any measure on it. Those who flagged it cannot flag it again.",
      unpublish: "The canyon leaves the guide until a moderator restores it. Its author sees your reason.",
      ban: "This person can no longer post, edit or flag, and sees your reason. What they published stays until you hide it.",
    },
  },
  {
    queue: "File de modération",
    moderatorsOnly: "Cette page est réservée à la modération",
    tabs: { waiting: "En attente", decided: "Traités", log: "Journal" },
    empty: {
      waiting: "Rien n’est en attente",
      decided: "Rien n’a été traité",
      log: "Aucune action pour l’instant",
    },
    more: "Voir plus",
    target: { report: "Observation", canyon: "Canyon", user: "Personne" },
    flags_one: "{{count}} signalement",
    flags_other: "{{count}} signalements",
    hiddenWarning: "Alerte masquée",
    authorBanned: "Auteur banni",
    banned: "La modération vous a interdit de publier",
    reasonsGiven: "Motifs donnés",
    formerModerator: "un ancien membre de la modération",
    openCanyon: "Ouvrir le canyon",
    reason: "Motif",
    optionalReason: "Motif (facultatif)",
    usualReasons: {
      wrong: "Faux ou dangereux",
      abusive: "Injurieux",
      spam: "Publicité",
      copied: "Copié sans accord",
    },
    flag: {
      action: "Signaler",
      report: "Signaler cette observation",
      canyon: "Signaler ce canyon",
      user: "Signaler {{nickname}}",
      body: "La modération lit votre motif. L’auteur ne sait pas qui a signalé.",
      reportBody:
        "La modération lit votre motif ; les signalements de {{flags}} personnes masquent l’observation jusqu’à sa décision. Si les conditions ont simplement changé, écrivez plutôt une observation.",
      done: "Signalé à la modération",
    },
    action: { hide: "Masquer", restore: "Rétablir", unpublish: "Dépublier", ban: "Bannir" },
    done: { hide: "Masquage", restore: "Rétablissement", unpublish: "Dépublication", ban: "Bannissement" },
    effect: {
      hide: "L’observation et ses photos quittent toutes les listes. Son auteur voit votre motif.",
      restore:
        "Les signalements sont effacés et toute mesure est levée. Ceux qui ont signalé ne peuvent pas recommencer.",
      unpublish:
        "Le canyon quitte le topo jusqu’à ce que la modération le rétablisse. Son auteur voit votre motif.",
      ban: "Cette personne ne peut plus publier, modifier ni signaler, et voit votre motif. Ses publications restent tant que vous ne les masquez pas.",
    },
  },
);
