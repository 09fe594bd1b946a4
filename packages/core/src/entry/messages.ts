import { defineMessages } from "../messages/define";

export const entryMessages = defineMessages(
  {
    number: "Type a number, such as 12 or 7.5",
    ambiguousNumber: "This could be thousands or decimals: type it like 1200 or 1.2",
    length: "Type a length, such as 25, 25 m, 1.2 km or 80 ft",
    time: "Type a time, such as 1h30, 1:30 or 90",
    ambiguousTime: "This could mean two different times: type it like 1h30 or 90",
    position: "Type a latitude and a longitude in degrees, such as 44.1234, 7.1234, or paste a map link",
    ambiguousPosition: "This could mean two different places: add N or S, and E or W",
    outOfRange: "No such place: latitude comes first and goes up to 90, longitude to 180, minutes to 59",
    shortLink: "A short link does not hold the position: open it, then copy the full address",
    linkWithoutPosition: "This link does not give one position: copy the place’s coordinates instead",
    far: "This place is far from the others: check it on the map",
    swapped: "This place is far from the others: its latitude and longitude look swapped",
    wrongSign: "This place is far from the others: a minus sign looks missing or misplaced",
  },
  {
    number: "Saisissez un nombre, par exemple 12 ou 7,5",
    ambiguousNumber: "Milliers ou décimales ? Écrivez par exemple 1200 ou 1,2",
    length: "Saisissez une longueur, par exemple 25, 25 m, 1,2 km ou 80 ft",
    time: "Saisissez une durée, par exemple 1h30, 1:30 ou 90",
    ambiguousTime: "Cette durée peut se lire de deux façons : écrivez par exemple 1h30 ou 90",
    position:
      "Saisissez une latitude et une longitude en degrés, par exemple 44.1234, 7.1234, ou collez un lien de carte",
    ambiguousPosition: "Cette position peut se lire de deux façons : ajoutez N ou S, et E ou O",
    outOfRange:
      "Ce lieu n’existe pas : la latitude vient en premier et va jusqu’à 90, la longitude jusqu’à 180, les minutes jusqu’à 59",
    shortLink: "Un lien court ne contient pas la position : ouvrez-le, puis copiez l’adresse complète",
    linkWithoutPosition: "Ce lien ne donne pas une position unique : copiez plutôt les coordonnées du lieu",
    far: "Ce lieu est loin des autres : vérifiez-le sur la carte",
    swapped: "Ce lieu est loin des autres : sa latitude et sa longitude semblent inversées",
    wrongSign: "Ce lieu est loin des autres : un signe moins semble manquer ou être de trop",
  },
);
