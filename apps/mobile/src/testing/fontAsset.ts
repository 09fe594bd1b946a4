// What Metro gives for a bundled font file: a number in its asset registry.
module.exports = 1;
