import { defineMessages } from "../messages/define";

export const gpxMessages = defineMessages(
  {
    empty: "The file is empty: export the track again",
    notGpx: "This is not a GPX file: export the track as GPX",
    otherFormat: "This is a {{format}} file, not GPX: export the track as GPX",
    archive: "This is a compressed archive, not GPX: unpack it and choose the GPX file inside",
    cutOff: "The GPX file is cut off before its end: export or copy it again",
    malformed: "The GPX file is malformed near line {{line}}: export it again",
    noTrack: "The GPX file holds no track or route",
    onlyWaypoints: "The GPX file holds waypoints, but no track or route",
    tooFewPoints: "The track has too few points: it needs at least {{limit, number}}",
    tooManyPoints: "The track has too many points: the limit is {{limit, number}}",
    badLatitude: "The point on line {{line}} has no valid latitude, from -90 to 90 (it reads “{{value}}”)",
    badLongitude:
      "The point on line {{line}} has no valid longitude, from -180 to 180 (it reads “{{value}}”)",
  },
  {
    empty: "Le fichier est vide : exportez de nouveau la trace",
    notGpx: "Ce n’est pas un fichier GPX : exportez la trace en GPX",
    otherFormat: "C’est un fichier {{format}}, pas un GPX : exportez la trace en GPX",
    archive: "C’est une archive compressée, pas un GPX : décompressez-la et choisissez le fichier GPX",
    cutOff: "Le fichier GPX est tronqué : exportez-le ou copiez-le de nouveau",
    malformed: "Le fichier GPX est mal formé vers la ligne {{line}} : exportez-le de nouveau",
    noTrack: "Le fichier GPX ne contient ni trace ni itinéraire",
    onlyWaypoints: "Le fichier GPX contient des points de passage, mais ni trace ni itinéraire",
    tooFewPoints: "La trace a trop peu de points : il en faut au moins {{limit, number}}",
    tooManyPoints: "La trace a trop de points : la limite est de {{limit, number}}",
    badLatitude: "Le point de la ligne {{line}} n’a pas de latitude valide, de -90 à 90 (lu : « {{value}} »)",
    badLongitude:
      "Le point de la ligne {{line}} n’a pas de longitude valide, de -180 à 180 (lu : « {{value}} »)",
  },
);
