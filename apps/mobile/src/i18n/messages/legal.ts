import { defineMessages } from "@canyon-topo/core";

export const legalMessages = defineMessages(
  {
    inBrief:
      "By signing in you accept the terms: post only your own work, honestly and without abuse. What you publish is public, under the CC BY-SA 4.0 licence.",
    operator: { title: "Who runs this server", none: "The operator has given no contact." },
    terms: {
      title: "Terms of use",
      risk: {
        title: "You decide",
        body: "Canyoning can kill. Canyoners write this guide and nobody checks it on the ground: it may be wrong or out of date, and comes with no warranty. Judge the water, the anchors, the weather and access for yourself.",
      },
      licence: {
        title: "What you publish",
        body: "Your canyons, tracks, reports and photos stay yours. You publish them under Creative Commons Attribution-ShareAlike 4.0 (CC BY-SA 4.0): anyone may copy and adapt them, with credit and under the same licence. Copies made before you delete something stay under it.\ncreativecommons.org/licenses/by-sa/4.0",
      },
      conduct: {
        title: "What is not allowed",
        body: "Copying a guidebook, a site or a photo without the right to. Reporting what you did not see. Abuse, advertising and other people’s personal details.",
      },
      moderation: {
        title: "Moderation",
        body: "Anyone signed in can flag a report, a canyon or a person, and block an author. Moderators can hide a report, edit, unpublish or delete a canyon, and ban an account. To contest a decision, write to the operator.",
      },
    },
    privacy: {
      title: "Privacy",
      reading: {
        title: "Reading",
        body: "Reading needs no account. There is no advertising, no tracker and no cookie. The app talks to this server only. The server sees your network address and uses it to limit abuse, but does not write it to its log or database.",
      },
      position: {
        title: "Your position",
        body: "It is used on your device. The server gets it only to work out a driving route, and does not keep it. The maps and reports that you load show the server which area you are looking at.",
      },
      account: {
        title: "Your account",
        body: "The server keeps your e-mail address, nickname, canyons, reports, photos, flags and blocks, and any moderator’s decision about them. Your address is shown to nobody. It goes to the operator’s mail service, only to send you sign-in codes.",
      },
      public: {
        title: "What is public",
        body: "Your nickname, and the canyons and reports that you publish. Photos lose their position and camera details. Moderators also see drafts, hidden reports and the reasons that flags give.",
      },
      device: {
        title: "On this device",
        body: "Your session, settings, favourites, downloads, drafts, unsent reports, an outing in progress and what you viewed lately. Removing the app, or clearing the site’s data, removes them.",
      },
      rights: {
        title: "Export and deletion",
        body: "Under You, export all that the server holds about you, or delete your account. A keyed fingerprint of your address remains, to limit sign-in attempts and uphold a ban, as does the moderators’ log. The operator’s backups keep their copy until they are replaced.",
      },
    },
  },
  {
    inBrief:
      "En vous connectant, vous acceptez les conditions : ne publiez que votre propre travail, honnêtement et sans injure. Ce que vous publiez est public, sous licence CC BY-SA 4.0.",
    operator: { title: "Qui exploite ce serveur", none: "L’exploitant n’a pas donné de contact." },
    terms: {
      title: "Conditions d’utilisation",
      risk: {
        title: "C’est vous qui décidez",
        body: "Le canyonisme peut tuer. Ce topo est écrit par des pratiquants et personne ne le vérifie sur le terrain : il peut être faux ou périmé, et n’offre aucune garantie. Jugez vous-même du débit, des amarrages, de la météo et de l’accès.",
      },
      licence: {
        title: "Ce que vous publiez",
        body: "Vos canyons, traces, observations et photos restent les vôtres. Vous les publiez sous licence Creative Commons Attribution – Partage dans les mêmes conditions 4.0 (CC BY-SA 4.0) : chacun peut les copier et les adapter, en vous citant et sous la même licence. Les copies faites avant une suppression restent sous cette licence.\ncreativecommons.org/licenses/by-sa/4.0",
      },
      conduct: {
        title: "Ce qui est interdit",
        body: "Copier un topo, un site ou une photo sans en avoir le droit. Rapporter ce que vous n’avez pas vu. Les injures, la publicité et les données personnelles d’autrui.",
      },
      moderation: {
        title: "Modération",
        body: "Toute personne connectée peut signaler une observation, un canyon ou une personne, et bloquer un auteur. La modération peut masquer une observation, modifier, dépublier ou supprimer un canyon, et bannir un compte. Pour contester une décision, écrivez à l’exploitant.",
      },
    },
    privacy: {
      title: "Confidentialité",
      reading: {
        title: "La lecture",
        body: "Lire ne demande aucun compte. Il n’y a ni publicité, ni traceur, ni cookie. L’application ne parle qu’à ce serveur. Il voit votre adresse réseau et s’en sert pour limiter les abus, mais ne l’écrit ni dans son journal ni dans sa base.",
      },
      position: {
        title: "Votre position",
        body: "Elle sert sur votre appareil. Le serveur ne la reçoit que pour calculer un itinéraire routier, et ne la garde pas. Les cartes et les observations que vous chargez lui indiquent la zone que vous regardez.",
      },
      account: {
        title: "Votre compte",
        body: "Le serveur conserve votre adresse e-mail, votre pseudo, vos canyons, observations, photos, signalements et blocages, et les décisions de modération qui les concernent. Votre adresse n’est montrée à personne. Elle est transmise au service de messagerie de l’exploitant, uniquement pour vos codes de connexion.",
      },
      public: {
        title: "Ce qui est public",
        body: "Votre pseudo, et les canyons et observations que vous publiez. Les photos perdent leur position et les données de l’appareil. La modération voit aussi les brouillons, les observations masquées et les motifs des signalements.",
      },
      device: {
        title: "Sur cet appareil",
        body: "Votre session, vos réglages, favoris, téléchargements, brouillons, observations non envoyées, la sortie en cours et ce que vous avez consulté récemment. Supprimer l’application, ou les données du site, les efface.",
      },
      rights: {
        title: "Export et suppression",
        body: "Dans l’onglet Vous, exportez tout ce que le serveur détient sur vous, ou supprimez votre compte. Il reste une empreinte de votre adresse, pour limiter les tentatives de connexion et maintenir un bannissement, ainsi que le journal de modération. Les sauvegardes de l’exploitant gardent leur copie jusqu’à leur remplacement.",
      },
    },
  },
);
