// Hermes has no Intl.PluralRules, which messages need.
import "intl-pluralrules";
