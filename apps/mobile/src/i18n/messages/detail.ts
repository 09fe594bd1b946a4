import { defineMessages } from "@canyon-topo/core";

export const detailMessages = defineMessages(
  {
    title: "Canyon",
    tabs: {
      overview: "Overview",
      description: "Description",
      topo: "Topo",
      map: "Map",
      conditions: "Conditions",
    },
    more: "More",
    share: "Share a link",
    linkCopied: "Link copied",
    gpx: {
      outing: "Export the whole outing as GPX",
      outingDetail: "Tracks, car parks and points of interest",
      approach: "Export the approach as GPX",
      descent: "Export the descent as GPX",
      return: "Export the return as GPX",
    },
    private: "Only its author and moderators see this canyon.",
    withdrawn:
      "This canyon was deleted or unpublished, perhaps for a mistake. This is the copy on your device.",
    outdated:
      "This canyon has been edited since this copy was saved. Access and rope are current; the rest may not be.",
    notDownloaded: "This canyon is not on your device. Connect, then download it to read it with no signal.",
    gone: {
      title: "This canyon is not available",
      body: "It may have been deleted or unpublished, or the link may be wrong.",
    },
    noDescription: {
      title: "No description",
      body: "The author has not written one. The topo lists the obstacles.",
    },
  },
  {
    title: "Canyon",
    tabs: {
      overview: "Aperçu",
      description: "Description",
      topo: "Topo",
      map: "Carte",
      conditions: "Conditions",
    },
    more: "Plus",
    share: "Partager un lien",
    linkCopied: "Lien copié",
    gpx: {
      outing: "Exporter toute la sortie en GPX",
      outingDetail: "Traces, parkings et points d’intérêt",
      approach: "Exporter l’approche en GPX",
      descent: "Exporter la descente en GPX",
      return: "Exporter le retour en GPX",
    },
    private: "Seuls son auteur et la modération voient ce canyon.",
    withdrawn:
      "Ce canyon a été supprimé ou dépublié, peut-être pour une erreur. Voici la copie de votre appareil.",
    outdated:
      "Ce canyon a été modifié depuis cette copie. L’accès et la corde sont à jour ; le reste peut ne pas l’être.",
    notDownloaded: "Ce canyon n’est pas sur votre appareil. Téléchargez-le quand vous aurez du réseau.",
    gone: {
      title: "Ce canyon n’est pas disponible",
      body: "Il a peut-être été supprimé ou dépublié, ou le lien est erroné.",
    },
    noDescription: {
      title: "Pas de description",
      body: "L’auteur n’en a pas écrit. Le topo liste les obstacles.",
    },
  },
);
