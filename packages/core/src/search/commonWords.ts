const WATERCOURSES = `
  canyon canon canion canyons creek river stream gorge gorges gully falls fork
  ravin ravine ruisseau riviere torrent vallon clue cluse cascade cascades combe riou nant bras
  barranco barranc barranquera garganta gorgas arroyo quebrada cascada rio riu riera rec correc foz
  torrente riale fosso forra gola gole vallone valle val vajo cascata cascate fiume canale
  ribeira ribeiro corrego cachoeira bach schlucht klamm tobel graben wadi oued khola`;
const PARTICLES = `
  the of de du des d la le les l del el los las dels en es sa
  di da do dos das dei degli della delle dello dell il lo der die`;

/** Folded words that say what kind of place it is, not which. Guides disagree on them, so none is required. */
export const COMMON_WORDS: ReadonlySet<string> = new Set(`${WATERCOURSES} ${PARTICLES}`.trim().split(/\s+/));
