import { defineMessages } from "../messages/define";

export const filterMessages = defineMessages(
  {
    bbox: "Must be west,south,east,north in degrees, such as 6.5,43.6,7.5,44.3",
    near: "Must be latitude,longitude in degrees, such as 43.81,6.52",
    grade: "Must be a grade from 1 to 7, or a rising range such as 2-4",
    commitment: "Must be a grade from I to VI, or a rising range such as I-III",
    amount: "Must be a number, 0 or more",
    month: "Must be a month from 1 to 12",
    sort: "Must be one of: match, distance, report, time, name",
  },
  {
    bbox: "Doit être ouest,sud,est,nord en degrés, par exemple 6.5,43.6,7.5,44.3",
    near: "Doit être latitude,longitude en degrés, par exemple 43.81,6.52",
    grade: "Doit être une cotation de 1 à 7, ou une plage croissante comme 2-4",
    commitment: "Doit être une cotation de I à VI, ou une plage croissante comme I-III",
    amount: "Doit être un nombre positif ou nul",
    month: "Doit être un mois, de 1 à 12",
    sort: "Doit être l’une de ces valeurs : match, distance, report, time, name",
  },
);
