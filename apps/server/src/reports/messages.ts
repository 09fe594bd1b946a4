import { defineMessages } from "@canyon-topo/core";

export const postingMessages = defineMessages(
  {
    notFound: "This report does not exist",
    deleted: "This report was deleted",
    notYours: "Only its author can change this report",
    idTaken: "A different report already has this id",
    stale: "This canyon’s reports have changed since that version was read",
    notPublished: "Reports can only be posted on a published canyon",
    photo: {
      notFound: "This photo does not exist",
      missing: "Photo {{number}} came without its file",
      tooLarge: "Photo {{number}} is larger than {{megabytes, number}} MB",
      tooManyPixels: "Photo {{number}} has more than {{megapixels}} million pixels",
      notImage: "Photo {{number}} is not a JPEG, PNG or WebP image, or is damaged",
    },
  },
  {
    notFound: "Cette observation n’existe pas",
    deleted: "Cette observation a été supprimée",
    notYours: "Seul son auteur peut modifier cette observation",
    idTaken: "Une autre observation porte déjà cet identifiant",
    stale: "Les observations de ce canyon ont changé depuis la lecture de cette version",
    notPublished: "Une observation ne peut concerner qu’un canyon publié",
    photo: {
      notFound: "Cette photo n’existe pas",
      missing: "La photo {{number}} est arrivée sans son fichier",
      tooLarge: "La photo {{number}} dépasse {{megabytes, number}} Mo",
      tooManyPixels: "La photo {{number}} dépasse {{megapixels}} millions de pixels",
      notImage: "La photo {{number}} n’est pas une image JPEG, PNG ou WebP, ou est endommagée",
    },
  },
);
