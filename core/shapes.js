// The shapes that rules, storage, screens and the server pass around. A day is "YYYY-MM-DD", a time "HH:MM".

/**
 * Per 100 ml.
 * @typedef {object} Ingredients
 * @property {number} sugarG100
 * @property {number} milkSugarG100 the part of the sugar that is milk's own
 * @property {number} caffeineMg100
 * @property {number} alcoholPct
 * @property {boolean} sweetener
 */

/**
 * From the catalogue, or the user's own. Its class is derived, with `qualityOf`.
 * @typedef {Ingredients & DrinkFields} Drink
 * @typedef {object} DrinkFields
 * @property {string} id starts with "custom-" for the user's own
 * @property {string} name
 * @property {boolean} [isCustom]
 * @property {boolean} [archived]
 * @property {string} [category]
 * @property {number} [servingMl]
 * @property {string[]} [aliases]
 * @property {string[]} [brands]
 * @property {string[]} [swapIds]
 * @property {string} [vessel]
 * @property {string} [colour]
 * @property {boolean} [varies] its products fall on both sides of a threshold
 * @property {string} [source]
 */

/**
 * A logged drink, with a copy of the drink's name and ingredients.
 * @typedef {Ingredients & EntryFields} Entry
 * @typedef {object} EntryFields
 * @property {string} id
 * @property {string} drinkId
 * @property {string} name
 * @property {number} amountMl
 * @property {number} takenAt milliseconds since 1970
 * @property {number} utcOffsetMin
 * @property {string} day the local day, fixed when it was logged
 * @property {number} createdAt
 */

/**
 * The targets are dated and stored beside it; the device key is in the keychain.
 * @typedef {object} Profile
 * @property {string} id
 * @property {string} programmeCode
 * @property {string} startDate
 * @property {boolean} pushConsent
 * @property {string} pushTime
 * @property {boolean} chatConsent
 * @property {string} pseudonym
 */

/**
 * The content file in one language. contentShape.js has the fields of each section.
 * @typedef {object} Content
 * @property {string} language
 * @property {object | null} programme
 * @property {object | null} sponsor
 * @property {object[]} trainingUnits
 * @property {object[]} challenges
 * @property {object[]} glossary
 * @property {object[]} videos
 * @property {object[]} quizQuestions
 * @property {Drink[]} drinks
 * @property {object[]} workshops
 * @property {object | null} references
 * @property {object | null} legal
 */

export {};
