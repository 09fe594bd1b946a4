import { defineMessages } from "../messages/define";

export const canyonMessages = defineMessages(
  {
    missing: {
      obstacle: "At least one obstacle is needed",
      departureParking: "Departure car park missing",
      start: "Start point missing",
      end: "End point missing",
      arrivalParking: "Arrival car park missing",
      descentTrack: "Descent track missing",
    },
    trackFar: {
      approach:
        "The approach track starts {{distance, number}} m from the departure car park; the limit is {{limit}} m",
      descent:
        "The descent track starts {{distance, number}} m from the start point; the limit is {{limit}} m",
      return: "The return track starts {{distance, number}} m from the end point; the limit is {{limit}} m",
    },
    trackBackwards: {
      approach:
        "The approach track starts {{distance, number}} m from the departure car park but ends near it: reverse it",
      descent:
        "The descent track starts {{distance, number}} m from the start point but ends near it: reverse it",
      return:
        "The return track starts {{distance, number}} m from the end point but ends near it: reverse it",
    },
    status: { draft: "Draft", published: "Published", unpublished: "Unpublished" },
    place: {
      departureParking: "Departure car park",
      start: "Start",
      end: "End",
      arrivalParking: "Arrival car park",
    },
    segment: { approach: "Approach", descent: "Descent", return: "Return" },
    grade: { vertical: "Vertical", aquatic: "Aquatic", commitment: "Commitment" },
    access: { unknown: "Access unknown", open: "Open", restricted: "Restricted", closed: "Closed" },
    type: {
      rappel: "Rappel",
      jump: "Jump",
      slide: "Slide",
      downclimb: "Downclimb",
      swim: "Swim",
      walk: "Walk",
    },
    anchor: {
      unknown: "Anchor unknown",
      none: "No anchor",
      natural: "Natural anchor",
      bolt: "Single bolt",
      double_bolt: "Double bolt",
      chain: "Chain",
    },
    bank: { left: "left bank", right: "right bank" },
    pool: { none: "No pool", shallow: "Shallow pool", deep: "Deep pool" },
    hazard: {
      siphon: "Siphon",
      hydraulic: "Hydraulic",
      undercut: "Undercut",
      rockfall: "Rockfall",
      sharp_edge: "Sharp edge",
      no_jump: "Do not jump",
      do_not_descend: "Do not descend",
    },
    poi: {
      parking: "Car park",
      spring: "Spring",
      viewpoint: "Viewpoint",
      shelter: "Shelter",
      exit: "Exit",
      other: "Other",
    },
    water: { dry: "Dry", low: "Low", normal: "Normal", high: "High", dangerous: "Dangerous" },
  },
  {
    missing: {
      obstacle: "Il faut au moins un obstacle",
      departureParking: "Parking de départ manquant",
      start: "Point de départ manquant",
      end: "Point de sortie manquant",
      arrivalParking: "Parking d’arrivée manquant",
      descentTrack: "Trace de descente manquante",
    },
    trackFar: {
      approach:
        "La trace d’approche commence à {{distance, number}} m du parking de départ ; la limite est de {{limit}} m",
      descent:
        "La trace de descente commence à {{distance, number}} m du point de départ ; la limite est de {{limit}} m",
      return:
        "La trace de retour commence à {{distance, number}} m du point de sortie ; la limite est de {{limit}} m",
    },
    trackBackwards: {
      approach:
        "La trace d’approche commence à {{distance, number}} m du parking de départ mais s’y termine : inversez-la",
      descent:
        "La trace de descente commence à {{distance, number}} m du point de départ mais s’y termine : inversez-la",
      return:
        "La trace de retour commence à {{distance, number}} m du point de sortie mais s’y termine : inversez-la",
    },
    status: { draft: "Brouillon", published: "Publié", unpublished: "Dépublié" },
    place: {
      departureParking: "Parking de départ",
      start: "Départ",
      end: "Sortie",
      arrivalParking: "Parking d’arrivée",
    },
    segment: { approach: "Approche", descent: "Descente", return: "Retour" },
    grade: { vertical: "Verticalité", aquatic: "Aquatique", commitment: "Engagement" },
    access: { unknown: "Accès inconnu", open: "Autorisé", restricted: "Réglementé", closed: "Interdit" },
    type: {
      rappel: "Rappel",
      jump: "Saut",
      slide: "Toboggan",
      downclimb: "Désescalade",
      swim: "Nage",
      walk: "Marche",
    },
    anchor: {
      unknown: "Amarrage inconnu",
      none: "Sans amarrage",
      natural: "Amarrage naturel",
      bolt: "Monopoint",
      double_bolt: "Deux points",
      chain: "Chaîne",
    },
    bank: { left: "rive gauche", right: "rive droite" },
    pool: { none: "Pas de vasque", shallow: "Vasque peu profonde", deep: "Vasque profonde" },
    hazard: {
      siphon: "Siphon",
      hydraulic: "Rappel d’eau",
      undercut: "Drossage",
      rockfall: "Chutes de pierres",
      sharp_edge: "Arête coupante",
      no_jump: "Ne pas sauter",
      do_not_descend: "Ne pas descendre",
    },
    poi: {
      parking: "Parking",
      spring: "Source",
      viewpoint: "Point de vue",
      shelter: "Abri",
      exit: "Échappatoire",
      other: "Autre",
    },
    water: { dry: "Sec", low: "Faible", normal: "Normal", high: "Gros débit", dangerous: "Dangereux" },
  },
);
