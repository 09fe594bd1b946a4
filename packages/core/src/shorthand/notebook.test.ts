import { describe, expect, test } from "vitest";
import { parseShorthand } from ".";

/** A reading in one line: +distance, type, height, {competing}, /alternatives, fields, <escape note>, «note». */
function sketch({ obstacles, competing, unread }) {
  const sketches = obstacles.map((obstacle, at) => {
    const heightsM = competing.find(({ index }) => index === at)?.heightsM;
    const way = ({ type, heightM }) => `${type} ${heightM ?? "?"}`;
    const parts = [
      obstacle.distanceFromPrevM !== null && `+${obstacle.distanceFromPrevM}`,
      way(obstacle),
      heightsM && `{${heightsM.join(" ")}}`,
      ...obstacle.alternatives.map((alternative) => `/${way(alternative)}`),
      obstacle.bank,
      obstacle.anchor !== "unknown" && obstacle.anchor,
      obstacle.handline && "handline",
      obstacle.fromBelay && "belay",
      obstacle.pool && `${obstacle.pool}-pool`,
      ...obstacle.hazards,
      obstacle.escapeRoute && ["escape", obstacle.escapeBank, obstacle.escapeAt].filter(Boolean).join("-"),
      obstacle.escapeNote && `<${obstacle.escapeNote}>`,
      obstacle.note && `«${obstacle.note}»`,
    ];
    return parts.filter(Boolean).join(" ");
  });
  return [...sketches, ...unread.map((text) => `unread «${text}»`)].join(" | ");
}

/** Each row is "notation text => reading", with ¶ for a new line. */
const NOTEBOOK = {
  "numbering, bullets and separators": `
    fr 1. C12 RG¶2. S4¶3) T6¶4 - C25 RD => rappel 12 left | jump 4 | slide 6 | rappel 25 right
    fr - C12¶• S4¶* T6 => rappel 12 | jump 4 | slide 6
    fr 1) C12 2) C5 3) S3 => rappel 12 | rappel 5 | jump 3
    fr 1 C12¶n°2 C5¶(3) S3¶d) T2 => rappel 12 | rappel 5 | jump 3 | slide 2
    fr c12;s4,t6 C8-S2 -> C3 > T3 | C5. C4 puis S1 et C6 => rappel 12 | jump 4 | slide 6 | rappel 8 | jump 2 | rappel 3 | slide 3 | rappel 5 | rappel 4 | jump 1 | rappel 6
    fr C12\tRG\tCHAINE\r¶\r¶S4 => rappel 12 left chain | jump 4
    fr \ufeffC1\u200b2\u00a0RG 👩\u200d🎨 => rappel 12 left «👩\u200d🎨»
    fr C12 (RG¶S4 => rappel 12 left | jump 4
    fr C12¶25, RG => rappel 12 | unread «25, RG»
    fr 2xC10, S5 x2 => rappel 10 | rappel 10 | jump 5 | jump 5
    fr Canyon du Riou, 12 juillet¶Plus grande cascade : 45 m¶C12 => rappel 12 | unread «Canyon du Riou, 12 juillet» | unread «Plus grande cascade : 45 m»`,
  "kinds of obstacle": `
    fr c 9,5m, R 17 m, C3,5 => rappel 9.5 | rappel 17 | rappel 3.5
    fr Cascade de 15m, saut de 5 m, toboggan de 8 mètres => rappel 15 | jump 5 | slide 8
    fr Dés 3m, dés2, désescalade 4 m, D2 => downclimb 3 | downclimb 2 | downclimb 4 | downclimb 2
    fr Cascade du Diable : C45 RD => rappel 45 right «Cascade du Diable»
    fr C?, C12?, C~15, C30+ => rappel ? «?» | rappel 12 «?» | rappel 15 «~15» | rappel 30 «+»
    fr C5 puis une C30, nage => rappel 5 | rappel 30 | swim ?
    fr C8 belle vasque C12 RG => rappel 8 «belle vasque» | rappel 12 left
    fr C12, rappel guidé conseillé => rappel 12 «rappel guidé conseillé»
    fr c'est joli, d'eau 3 => unread «c'est joli, d'eau 3»
    fr D952, C0, C2000, S80 => unread «D952, C0, C2000, S80»
    fr 3 rappels de 10m => rappel 10 | rappel 10 | rappel 10
    fr C5 puis deux cascades de 12 m RG, S3 => rappel 5 | rappel 12 left | rappel 12 left | jump 3
    en two jumps of 3m => jump 3 | jump 3
    fr C60 en 2 rappels de 30m => rappel 60 «en» | unread «2 rappels de 30m»
    fr C20, 3 rappels de 10m, S4 => rappel 20 | jump 4 | unread «3 rappels de 10m»
    fr 3 rappels de 10m, 20m et 35m => rappel 10 | rappel 20 | rappel 35
    fr 3 rappels de 10m et 35m => unread «3 rappels de 10m et 35m»
    fr 2 rappels de 30m max => unread «2 rappels de 30m max»
    fr S4, deux grands rappels de 40m => jump 4 | unread «deux grands rappels de 40m»
    fr petit saut 3m, grande cascade de 45m RD => jump 3 «petit» | rappel 45 right «grande»
    fr C12, petit saut possible => rappel 12 «petit saut possible»
    fr nage, enchaîner sur la C40 => swim ? «enchaîner sur la C40» | unread «C40»
    fr C10, nage, belle cascade de 45m => rappel 10 | swim ? | rappel 45 «belle»
    fr nage, vue sur la C30¶C30 => swim ? «vue sur la C30» | rappel 30
    en 25m rappel, 4m jump, SL 6m, DC 15ft => rappel 25 | jump 4 | slide 6 | downclimb 4.6
    en Final abseil 60 feet => rappel 18.3 «Final»
    en R1 25m, S4, 2 bolts => rappel 25 | unread «S4, 2 bolts»
    en C12 => unread «C12»`,
  ranks: `
    fr R5, R12, R20 => rappel 5 | rappel 12 | rappel 20
    fr R1 RD, R2, R4 => rappel ? right | rappel ? | rappel ?
    fr R7, R8, R9 => rappel ? {7} «R7» | rappel ? {8} «R8» | rappel ? {9} «R9»
    fr R4-18m, R5, R22 => rappel 18 | rappel ? | rappel ? {22} «R22»
    fr R6 (caché) - 28m => rappel 28 «caché»
    fr R7 34m plein vide => rappel 34 «plein vide»
    fr R17 (5m plein vide) => rappel 17 «5m plein vide»
    fr R17 5m plein vide => rappel ? {5 17} «R17 5m plein vide»
    fr R1, 25m, RG, R2, 30m, RD => rappel 25 left | rappel 30 right
    fr R17, 200m, R12 => rappel ? {17 200} «R17, 200m» | rappel 12
    fr R1,25m => rappel ? {1.25 25} «R1,25m»
    fr R1 C25 RG¶R2: C10 => rappel 25 left | rappel 10
    fr Cascade n°3 : 22 m¶Rappel n°12 => rappel 22 | rappel ?
    fr C1 25m, C2 12m => rappel 25 | rappel 12
    fr R1¶25m¶R2 8m => rappel ? {25} «25m» | rappel 8
    en R4 => rappel ?
    en R25 => rappel ? {7.6 25} «R25»
    en R2a 10m, R2b 15m => rappel 10 | rappel 15
    en Rappel #2 - 45 ft => rappel 13.7
    en R1 (two bolts, true left) 35 m => rappel 35 left double_bolt`,
  "competing heights": `
    fr C10-12 => rappel ? {10 12} «C10-12»
    fr C10,12 => rappel ? {10 12} «C10,12»
    fr C10/12 RG => rappel ? {10 12} left «C10/12»
    fr C10 ou C12 => rappel ? {10 12} «C10 ou C12»
    fr rappel de 25 à 30 m => rappel ? {25 30} «rappel de 25 à 30 m»
    fr C20 (25 m depuis l'arbre) => rappel ? {20 25} natural «C20, 25 m depuis l'arbre»
    fr C20, en fait 25m => rappel ? {20 25} «C20, en fait 25m»
    fr C>30 => rappel ? {30} «>30»
    fr C1O RG => unread «C1O RG»
    fr R1 chaîne à 3m => rappel ? {3} chain «à 3m»
    en R1 80-100ft => rappel ? {24.4 30.5} «80-100ft»
    en R1 80ft, J10 => rappel 24.4 | jump ? {3 10} «J10»
    en R1 ledge at 10m => rappel ? {10} «ledge at 10m»
    en R3 1,200ft => unread «R3 1,200ft»
    en R1 25m (80ft) => rappel 25`,
  "lengths of other things": `
    fr C20 corde 50m => rappel 20 «corde 50m»
    fr C20, 60 m de corde => rappel 20 «60 m de corde»
    fr C30 (2x35m) => rappel 30 «2x35m»
    fr C45 relais à 20m RG => rappel 45 «relais à 20m RG»
    fr C20 dont 10m plein vide => rappel 20 «dont 10m plein vide»
    en R1 tree 5m back, 25m => rappel ? {25 30} natural «tree 5m back, 25m»
    en R1 200ft, needs 400ft of rope => rappel 61 «needs 400ft of rope»
    en R1: 2-stage rappel, 120ft => rappel 36.6 «2-stage rappel»
    en R1 60m rope needed => rappel ? {60} «60m rope needed»
    en R1 20m rope 50m => rappel 20 «rope 50m»
    en R1 20m, rope pull is hard => rappel 20 «rope pull is hard»
    fr R2 40m sangle à changer => rappel ? {40} «40m sangle à changer»
    fr R2 relais à 20m => rappel ? {2} «R2 relais à 20m»
    fr R17 corde 40m => rappel 17 «corde 40m»
    en R1 rope 60m => rappel ? {60} «rope 60m»`,
  arrows: `
    fr C25 RD ➜ C10 ➡️ S3 ⟶ T4 => rappel 25 right | rappel 10 | jump 3 | slide 4`,
  distances: `
    fr C12 - 200m - C25¶1,2 km¶C8¶50m C4 => rappel 12 | +200 rappel 25 | +1200 rappel 8 | +50 rappel 4
    fr R17¶200 m¶R12 => rappel 17 | +200 rappel 12
    fr C5, marche 200m, C8, 20m de nage, T4 => rappel 5 | walk ? «200m» | +200 rappel 8 | swim ? «20m» | +20 slide 4
    fr C5¶marche 10'¶C8 => rappel 5 | walk ? «10'» | rappel 8
    fr C5¶1,200 m¶C8¶200m => rappel 5 | rappel 8 | unread «1,200 m» | unread «200m»`,
  "alternatives and pitches": `
    fr S7/C7 RD => rappel 7 /jump 7 right
    fr C10 ou S10 ou T10 => rappel 10 /jump 10 /slide 10
    fr C6 ou désescalade => rappel 6 /downclimb ?
    fr C10 RG/S8 RD => rappel 10 /jump 8 left «S8 RD»
    fr C5/C5/C20 => rappel 5 | rappel 5 | rappel 20
    fr S5 (C6) => rappel 6 /jump 5 «C6»
    fr S5, rappel possible => rappel ? {5} /jump 5 «rappel possible»
    fr C60 en deux = R25 RD + R35 RG, S3 => rappel 25 right «C60 en deux» | rappel 35 left belay | jump 3
    fr C70 = C10 + C20 => rappel 10 «C70» | rappel 20 belay | unread «C70»
    en R1 10m or 8m jump => rappel 10 /jump 8`,
  "words never make a jump or slide": `
    fr C8, saut possible 6m => rappel 8 «saut possible 6m»
    fr C8 (S8 possible) => rappel 8 «S8 possible»
    fr C8¶saut possible => rappel 8 «saut possible»
    fr C8¶saut interdit => rappel 8 no_jump «saut interdit»
    fr C8 pas de toboggan ou saut => rappel 8 «pas de toboggan ou saut»
    fr C8 belle vasque S4 => rappel 8 «belle vasque» | unread «S4»
    fr C10/S10 (interdit) => rappel 10 «S10, interdit»
    fr C10/S10, ne pas sauter => rappel 10 no_jump «S10, ne pas sauter»
    fr C10¶S8, ne pas sauter => rappel 10 | unread «S8, ne pas sauter»
    fr 🚫 S8¶S8 déconseillé => unread «🚫 S8» | unread «S8 déconseillé»
    fr T8 ne pas sauter => slide 8 no_jump «ne pas sauter»
    en R1 10m no jump or slide => rappel 10 no_jump «no jump or slide»
    en R1 10m. Someone broke a leg on the 8m jump => rappel 10 «Someone broke a leg on the 8m jump»
    en Slide is blocked by a log => unread «Slide is blocked by a log»`,
  "anchors, banks and handlines": `
    fr Rappel de 25 m rive gauche sur arbre => rappel 25 left natural «sur arbre»
    fr C12 AN R.D., C15 chaîne 2 points, C9 relais RG => rappel 12 right natural | rappel 15 chain | rappel 9 left
    en R1 20m 2-bolt anchor TR => rappel 20 right double_bolt
    fr C2 spits => rappel 2 «spits»
    fr C12 1 point à doubler => rappel 12 bolt «1 point à doubler»
    fr C12 chaîne (absente) => rappel 12 «chaîne, absente»
    fr C12 RG ou RD, AN ou chaîne => rappel 12 «RG ou RD, AN ou chaîne»
    fr C35 RD (shunt RG) => rappel 35 right «shunt RG»
    fr C5 MC15m C30 RD => rappel 5 | rappel 30 right handline «MC15m»
    fr C5¶MC RG¶C30 => rappel 5 | rappel 30 left handline
    fr C30 MC absente => rappel 30 «MC absente»
    en Rap 1: 100' off tree LDC => rappel 30.5 left natural «off tree»
    en R1 25m¶  2 bolts DCR¶  sharp edge¶R2 10m => rappel 25 right double_bolt sharp_edge «sharp edge» | rappel 10`,
  "hazards, pools and escapes": `
    fr C12 siphon RG => rappel 12 siphon «siphon RG»
    fr C12 pas de siphon => rappel 12 «pas de siphon»
    fr C12 RD, rappel d'eau en crue => rappel 12 right hydraulic «rappel d'eau en crue»
    fr C12 vasque peu profonde => rappel 12 shallow-pool «vasque peu profonde»
    fr C5¶Ne pas descendre C40, échappatoire avant RG => rappel 5 | rappel 40 do_not_descend escape-left-above «Ne pas descendre»
    fr C12 échappatoire (RD, en bas), 20 min de montée => rappel 12 escape-right-below <20 min de montée>
    fr C12¶échappatoire RG¶C5 => rappel 12 escape-left | rappel 5
    fr C12¶échappatoire avant¶C5 => rappel 12 | rappel 5 | unread «échappatoire avant»
    fr C12 échappatoire avant le pont => rappel 12 escape <avant le pont>
    fr C12 pas d'échappatoire => rappel 12 «pas d'échappatoire»
    en R1 20m into deep pool, escape TR below => rappel 20 deep-pool escape-right-below «into deep pool»
    en R1 20m keeper pothole escape => rappel 20 «keeper pothole escape»`,
  "describing words and sentences": `
    fr beau toboggan de 8 m¶désescalade facile de 3 m¶2e rappel 18m RD => slide 8 «beau» | downclimb 3 «facile» | rappel 18 right «2e»
    fr rappel d’environ 25 m¶cascade d’une hauteur de 30 m¶La cascade finale fait 55 m => rappel 25 «environ 25 m» | rappel 30 | rappel 55 «finale»
    fr C20 suivie d’une C15, suivi d'un toboggan de 5 m => rappel 20 | rappel 15 | slide 5
    fr Grande cascade (60m)¶Cascade de la Sorcière 32m => rappel 60 «Grande» | rappel ? {32} «de la Sorcière 32m»
    fr C10, bief 30 m, C5¶10 min de marche¶50 m plus loin, C8 => rappel 10 | swim ? «30 m» | +30 rappel 5 | walk ? «10 min» | +50 rappel 8
    fr « C12 » puis "S4"¶1️⃣ T3 => rappel 12 | jump 4 | slide 3
    fr saut 1m50¶rappel de vingt-cinq mètres => jump 1.5 | unread «rappel de vingt-cinq mètres»
    fr plus haute cascade : 40 m¶Marche d'approche 30 min => unread «plus haute cascade : 40 m» | unread «Marche d'approche 30 min»
    fr nage, vue sur la grande C30¶C30 => swim ? «vue sur la grande C30» | rappel 30
    fr C20, juste après il y a une C15 => rappel 20 «juste après il y a une C15» | unread «C15»
    fr On descend un rappel de 12 m. Après 200 m de marche, C40 => rappel 40 «Après 200 m de marche» | unread «On descend un rappel de 12 m»
    en a 100-foot rappel¶big 40m waterfall¶long swim¶The last abseil is about 25 metres => rappel 30.5 | rappel 40 «big» | swim ? «long» | rappel 25 «The last, about 25 metres»
    en R1: 80ft rappel¶R2 - 20ft rappel¶R3: rappel 25m¶R4 is 90 ft => rappel 24.4 «rappel» | rappel 6.1 | rappel 25 | rappel 27.4
    en R1 - 25m R2 - 30m => rappel 25 | rappel 30
    en R1 5'6"¶200 yards downstream¶R2 60+ ft => rappel 1.7 | +182.9 rappel ? {18.3} «60+ ft»
    en R1: 25m anchor on the left => rappel 25 «anchor on the left»
    en R1 20ft. Round the corner is a 120ft rappel => rappel 6.1 «Round the corner is a 120ft rappel» | unread «120ft rappel»
    en R1 20m then jump the last 3m => rappel 20 | unread «then jump the last 3m»
    en R3-R5 short drops => unread «R3-R5 short drops»
    en R1 & R2: 20ft each => rappel ? | rappel 6.1 | unread «each»`,
  "series and stages": `
    en two 30ft rappels¶2 x 15m abseils => rappel 9.1 | rappel 9.1 | rappel 15 | rappel 15
    en two raps, 20ft and 60ft => rappel 6.1 | rappel 18.3
    fr trois petits sauts de 2m¶C5 (x2) => jump 2 «petits» | jump 2 «petits» | jump 2 «petits» | rappel 5 | rappel 5
    fr 2 rappels de 10 et 25 m => rappel 10 | rappel 25
    fr C45 (15+30)¶C80 fractionnable 30+50 => rappel 45 «15+30» | rappel 80 «fractionnable 30+50»
    fr C45 (15+32) => rappel ? {45 47} «C45, 15+32»
    fr C70 : R30 puis R40 => rappel 30 «C70» | rappel 40 belay
    fr C25, compter 30 m avec la MC => rappel ? {25 30} «C25, compter 30 m avec la MC»
    en R1 10m¶1/4 mile walk¶R2 6m => rappel 10 | walk ? «1/4 mile» | +402.3 rappel 6
    fr C15+30 => rappel ? {30 45} «C15+30»
    fr C12 + 200m + C25 + 2 spits => rappel 12 | +200 rappel 25 double_bolt
    fr R1 en 2 longueurs de 30 m => rappel ? {30 60} «en 2 longueurs de 30 m»
    en R2 two-stage 60ft + 40ft => rappel ? {18.3 30.5} «two-stage 60ft + 40ft»
    en R1 60ft + 40ft, R2 20ft => rappel ? {18.3 30.5} «60ft + 40ft» | rappel 6.1
    en R1 100ft then 20ft to the ground => rappel ? {30.5 36.6} «100ft then 20ft to the ground»
    en R1 two 30ft stages¶R2 2x30m => rappel ? {9.1 18.3} «two 30ft stages» | rappel ? {30 60} «2x30m»
    en R1 50m, two 60m ropes => rappel 50 «two 60m ropes»`,
  "one drop or two": `
    fr C8, beau saut de 8 m => rappel 8 | unread «beau saut de 8 m»
    fr C12, petit saut de 3 m => rappel 12 | jump 3 «petit»
    fr Cascade de 25 m, rappel de 30 m => rappel ? {25 30} «Cascade de 25 m, rappel de 30 m»
    fr T10 évitable par C12 RG => rappel 12 /slide 10 left
    fr C1=12m C2=30m => rappel 12 | rappel 30
    en Jump 5m (6m rappel from tree) => rappel 6 /jump 5 «6m rappel from tree»
    en 5m downclimb or short rappel => rappel ? {5} /downclimb 5 «short»
    fr toboggan en S de 9 m => slide ? {9} «en S de 9 m»
    fr nage, on enchaîne sur 2 rappels de 40m => swim ? «on enchaîne sur 2 rappels de 40m» | unread «2 rappels de 40m»
    fr S7 ou MC + C8 RG => rappel 8 /jump 7 left handline
    fr C32 (35 depuis le relais) => rappel ? {32 35} «C32, 35 depuis le relais»
    fr nage, on arrive à la cascade du Diable (42 m) => swim ? «on arrive à la cascade du Diable, 42 m» | unread «cascade du Diable (42 m)»
    fr rappel le plus long : 38 m => unread «rappel le plus long : 38 m»
    en C8, 8m jump => unread «C8, 8m jump»
    en Abseil or jump 8m => rappel ? {8} /jump 8`,
  "slashes that part a list": `
    fr C38/S3, T4/C30 => rappel 38 | jump 3 | slide 4 | rappel 30
    fr C5 / S3 / C20 / T4 / C12 => rappel 5 | jump 3 | rappel 20 | slide 4 | rappel 12
    fr C10/S10 / C8/S8 => rappel 10 /jump 10 | rappel 8 /jump 8
    fr C12/S5, C9/T7/S6 => rappel 12 /jump 5 | rappel 9 /slide 7 /jump 6
    fr C30 ou S8 => rappel 30 /jump 8`,
  "pitches without their signs": `
    fr C70 fractionnée en R30 RG + R40, C5 => rappel 30 left «C70 fractionnée en» | rappel 40 belay | rappel 5
    fr C70 = R30 RG, R40 RG, C5 => rappel 30 left «C70» | rappel 40 left belay | rappel 5
    fr C70 fractionnée, C10, C5 => rappel 70 «fractionnée» | rappel 10 | rappel 5
    fr C70 = C30 (RG) + C40 puis C5 => rappel 30 left «C70» | rappel 40 belay | rappel 5
    fr C70, C30, C40 => rappel 70 | rappel 30 | rappel 40`,
  "numbers that may not be the height": `
    fr R7¶34m¶R3 => rappel ? {7 34} «34m» | rappel 3
    fr R7¶200 m¶R25 => rappel 7 | +200 rappel 25
    fr Rappel 4 RG¶environ 35 m plein vide => rappel ? {4 35} left «35 m» | unread «environ 35 m plein vide»
    fr C1 RG, C2 RD, C25 => rappel ? {1} left «C1» | rappel ? {2} right «C2» | rappel 25
    fr R2, R4, R6 => rappel ? {2} «R2» | rappel ? {4} «R4» | rappel ? {6} «R6»
    fr #4 C30 RG (déviation à -5m) => rappel 30 left «déviation à -5m»
    en R3: 80 => rappel ? {24.4 80} «80»
    en R1 25m¶R2 12 => rappel 25 | rappel 12
    en R2a: 20ft¶R2b: 95ft => rappel 6.1 | rappel 29
    en R1¶20 feet or downclimb => rappel ? {6.1} «20 feet» | unread «20 feet or downclimb»
    en R1 100ft plus 20ft of slab => rappel ? {30.5 36.6} «100ft plus 20ft of slab»`,
  "jumps that are warned against": `
    fr S8 (ne plus sauter) => unread «S8 (ne plus sauter)»
    fr C8/S8 (vasque engravée) => rappel 8 «S8, vasque engravée»
    fr C8, S8 mortel => rappel 8 | unread «S8 mortel»
    fr S4, C12 dangereuse => jump 4 | rappel 12 «dangereuse»`,
  "remarks that are not understood, beside a way down without a rope": `
    fr T8 casse-chevilles, préférer le rappel => unread «T8 casse-chevilles, préférer le rappel»
    fr tob 5m ok¶S8 nope trop peu d'eau¶C20 => slide 5 «ok» | rappel 20 | unread «S8 nope trop peu d'eau»
    fr S8 nicht springen! => unread «S8 nicht springen!»
    fr Tobogán de 10 m (peligroso) => unread «Tobogán de 10 m (peligroso)»
    fr D4 meglio calarsi => unread «D4 meglio calarsi»
    fr tronc immergé, S8 => unread «tronc immergé, S8»
    fr S8, arbre => unread «S8, arbre»
    fr S8, vasque peu profonde¶S6 à sec => unread «S8, vasque peu profonde» | unread «S6 à sec»
    en J 8m, not deep => unread «J 8m, not deep»
    en jump 4m 👍¶jump 10m ☠ => jump 4 «👍» | unread «jump 10m ☠»
    en Obstacle;Height (m);Safe?¶Jump;7;N => unread «Obstacle;Height (m);Safe?» | unread «Jump;7;N»
    fr C10/S10 (tronc immergé) => rappel 10 «S10, tronc immergé» | unread «S10 (tronc immergé)»
    fr S10/C10, prohibido saltar => rappel 10 «S10, prohibido saltar» | unread «S10» | unread «prohibido saltar»
    fr C10/S10¶gravier dans la vasque => rappel 10 «S10» | unread «S10» | unread «gravier dans la vasque»
    fr Sauts interdits¶C8/S8¶T3¶S4 => rappel 8 «S8» | slide 3 | unread «Sauts interdits» | unread «S4»
    fr S7 RG à sonder¶D3 glissant¶T5, pas de siphon => jump 7 left «à sonder» | downclimb 3 «glissant» | slide 5 «pas de siphon»
    fr S4, échappatoire RD par le sentier => jump 4 escape-right <par le sentier>
    en J 7m into a deep pool, check depth => jump 7 deep-pool «into a deep pool, check depth»`,
  "ordinary remarks, and warnings made of the same words": `
    fr S8 belle vasque verte¶T4 très ludique¶Saut de 4 m dans une grande vasque => jump 8 «belle vasque verte» | slide 4 «très ludique» | jump 4 «dans une grande vasque»
    fr désescalade 2m sans difficulté¶D3 entre les blocs => downclimb 2 «sans difficulté» | downclimb 3 «entre les blocs»
    en J 4m lovely pool¶slide 5m feet first¶DC 2m under the big boulder => jump 4 «lovely pool» | slide 5 «feet first» | downclimb 2 «under the big boulder»
    fr S3 entre les blocs¶D3 blocs instables¶D4 chute possible => unread «S3 entre les blocs» | unread «D3 blocs instables» | unread «D4 chute possible»
    fr D3 ou S3, rochers => downclimb 3 «S3, rochers» | unread «S3, rochers»
    fr S8 vasque très petite¶S7 vasque 1 m¶S6 vasque ? => unread «S8 vasque très petite» | unread «S7 vasque 1 m» | unread «S6 vasque ?»
    fr T8 rappel obligatoire¶D4 corde obligatoire¶S3 obligatoire => jump 3 «obligatoire» | unread «T8 rappel obligatoire» | unread «D4 corde obligatoire»
    fr S8¶superbe, tronc immergé => unread «S8» | unread «superbe, tronc immergé»
    fr T5¶Deuxième partie => slide 5 | unread «Deuxième partie»
    fr S7 ensablée, ne plus sauter¶S4 => jump 4 | unread «S7 ensablée, ne plus sauter»
    en Walk 300 m, boulder hopping¶R1 8m => walk ? «300 m, boulder hopping» | +300 rappel 8`,
  "remarks that the author vouches for": `
    fr S8 RD viser le centre [OK], siphon¶S5 tronc => jump 8 right siphon «viser le centre, siphon» | unread «S5 tronc»
    fr S4 (jolie gouille) [ok], T5 (cassure) => jump 4 «jolie gouille» | unread «T5 (cassure)»
    fr C10/S10 viser le centre [ok] => rappel 10 /jump 10 «viser le centre»
    fr C10/S10, ne pas sauter [ok] => rappel 10 no_jump «S10, ne pas sauter»
    fr S8 tronc¶- [ok] C12 => rappel 12 | unread «S8 tronc»
    fr S8 "tronc immergé" => unread «S8 "tronc immergé»
    fr S80 énorme [ok] => unread «S80 énorme»`,
  "remarks that may lengthen a rappel": `
    fr R15 y otros 10 m de rampa => rappel ? {15 25} «R15 y otros 10 m de rampa»
    fr C20 zweistufig, nochmal 20 m => rappel ? {20 40} «C20 zweistufig, nochmal 20 m»
    fr C16 relais 10 m au-dessus de la lèvre => rappel ? {16 26} «C16 relais 10 m au-dessus de la lèvre»
    en R2 60 ft plus 25 ft back to the anchor => rappel ? {18.3 25.9} «60 ft plus 25 ft back to the anchor»
    en R1 40ft with a 20ft slab at the end => rappel ? {12.2 18.3} «40ft with a 20ft slab at the end»
    en R1: 25m above the pool, ledge at 10m => rappel 25 «above the pool, ledge at 10m»
    en R2 50ft no wait 70 => rappel ? {15.2 21.3} «50ft no wait 70»
    fr R4 (veinte metros) => rappel ? {4} «R4, veinte metros»
    fr C15 puis C22 à enchaîner => rappel 15 | rappel ? {22 37} «à enchaîner»
    fr C15 (pas de relais)¶C22 => rappel ? {15 37} «pas de relais» | rappel 22
    en R4 70 ft, then a 15 ft drop, stay on rope => rappel 21.3 | rappel ? {4.6 25.9} «stay on rope»
    fr C42 dév à -12m, rééquipée en 2020 => rappel 42 «dév à -12m, rééquipée en 2020»
    en R2 110ft (last 60ft free) => rappel 33.5 «last 60ft free»`,
  "heights that must not sink into a note": `
    en repel 60 feet then swim then repel 35 feet => swim ? | unread «repel 60 feet» | unread «then repel 35 feet»
    fr TU 4, TO 6, C 19 => rappel 19 | unread «TU 4, TO 6»
    fr A15 re, S4 => jump 4 | unread «A15 re»
    fr C14 li, C29 re, C 8 re, C31 l => rappel 14 «li» | rappel 29 «re» | rappel 8 «re» | rappel 31 «l»
    fr R3: 18 mts¶R6 35 metros => rappel 18 | rappel 35
    en R3 80” webbing on tree => rappel ? {24.4 80} «80” webbing on tree»
    en Waterfall 60m, abseil in two pitches of 30m => rappel 60 «abseil in two pitches of 30m»`,
  exits: `
    en R1 20m, exit right¶R2 8m¶Exit on the left by a gully => rappel 20 escape-right | rappel 8 escape-left <by a gully>
    en R1 20m into a deep pool, exit left => rappel 20 deep-pool «into a deep pool, exit left»
    fr C12 sortie rive droite¶C8 sortie de vasque RD¶C5 pas de sortie RG => rappel 12 escape-right | rappel 8 «sortie de vasque RD» | rappel 5 «pas de sortie RG»
    fr C12, échappatoire RD, 200m de marche => rappel 12 escape-right <200m de marche>`,
  tables: `
    en #\tType\tHeight (ft)¶1\tRappel\t80¶2\tDownclimb\t10 => rappel 24.4 | downclimb 3
    en Rap\tLength\tAnchor¶1\t60'\tchain¶2\t25'\ttree => rappel 18.3 chain | rappel 7.6 natural «tree»
    fr Obstacle;Hauteur;Remarque¶Cascade;14;rive droite¶Saut;3; => rappel 14 right | jump 3
    fr Hauteur;Type¶12;rappel¶4;saut => rappel 12 | jump 4
    fr | Type | Hauteur |¶|---|---|¶| Cascade | 12 | => rappel 12
    fr Type\tHauteur\tCorde¶C\t12\t30¶C\t\t60 => rappel 12 «30» | rappel ? «60» | unread «Type\tHauteur\tCorde»`,
};

describe.each(Object.entries(NOTEBOOK))("%s", (_, rows) => {
  test.each(
    rows
      .split("\n    ")
      .slice(1)
      .map((row) => row.split(" => ")),
  )("%s", (typed, reading) => {
    expect(sketch(parseShorthand(typed.slice(3).replaceAll("¶", "\n"), typed.slice(0, 2)))).toBe(reading);
  });
});
