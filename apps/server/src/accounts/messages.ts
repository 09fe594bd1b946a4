import { defineMessages } from "@canyon-topo/core";

export const accountMessages = defineMessages(
  {
    signIn: "Sign in to do this",
    wrongCode: "This code is wrong or has expired. Check it, or ask for a new one",
    tooManyCodes: "Too many codes were sent to this address. Try again in {{minutes}} min",
    tooManyTries: "Too many wrong codes for this address. Try again in {{hours}} h",
    mailDown: "Sign-in unavailable, try later",
    banned: "A moderator has barred this account from posting: {{reason}}",
    notModerator: "Only a moderator can do this",
    notFound: "This user does not exist",
    blockSelf: "You cannot block yourself",
    mail: {
      subject: "{{code}} is your Canyon Topo code",
      body: "Your sign-in code is {{code}}\n\nIt works once, for {{minutes}} minutes.\nIf you did not ask for it, ignore this message.",
    },
  },
  {
    signIn: "Connectez-vous pour continuer",
    wrongCode: "Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau",
    tooManyCodes: "Trop de codes ont été envoyés à cette adresse. Réessayez dans {{minutes}} min",
    tooManyTries: "Trop de codes incorrects pour cette adresse. Réessayez dans {{hours}} h",
    mailDown: "Connexion indisponible, réessayez plus tard",
    banned: "La modération a interdit à ce compte de publier : {{reason}}",
    notModerator: "Cette action est réservée à la modération",
    notFound: "Ce compte n’existe pas",
    blockSelf: "Vous ne pouvez pas vous bloquer vous-même",
    mail: {
      subject: "{{code}} est votre code Canyon Topo",
      body: "Votre code de connexion est {{code}}\n\nIl est valable une seule fois, pendant {{minutes}} minutes.\nSi vous ne l’avez pas demandé, ignorez ce message.",
    },
  },
);
