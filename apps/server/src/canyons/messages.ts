import { defineMessages } from "@canyon-topo/core";

export const guideMessages = defineMessages(
  {
    notFound: "This canyon does not exist, or is not published",
    deleted: "This canyon was deleted",
    noTrack: "This canyon has no such track",
    notYours: "Only its author or a moderator can change this canyon",
    idTaken: "A different canyon already has this id",
    stale: "This canyon was changed after you opened it (it is now at version {{version}})",
    held: "A moderator unpublished this canyon, and only a moderator can restore it: {{reason}}",
  },
  {
    notFound: "Ce canyon n’existe pas ou n’est pas publié",
    deleted: "Ce canyon a été supprimé",
    noTrack: "Ce canyon n’a pas cette trace",
    notYours: "Seuls son auteur et la modération peuvent modifier ce canyon",
    idTaken: "Un autre canyon porte déjà cet identifiant",
    stale: "Ce canyon a été modifié depuis que vous l’avez ouvert (il en est à la version {{version}})",
    held: "La modération a dépublié ce canyon, et elle seule peut le rétablir : {{reason}}",
  },
);
