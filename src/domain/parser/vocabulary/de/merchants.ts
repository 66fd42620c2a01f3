import type { TermLists } from '../termLists';

export const MERCHANTS: TermLists = {
  food: `lieferando, mäcces, mecces, mcdoof, nordsee, vapiano, backwerk, ditsch`,
  groceries: `
    rewe, edeka, netto, penny, kaufland, norma, tegut, alnatura, denns, billa, hofer, migros, coop,
    denner, volg, flink, picnic`,
  transport: `
    db, deutsche bahn, öbb, sbb, bvg, mvg, mvv, hvv, rmv, kvb, vrr, wiener linien, flixtrain, aral,
    omv, adac, öamtc, nextbike`,
  housing: `obi, hornbach, bauhaus, toom, hagebau, vonovia`,
  utilities: `
    telekom, o2, 1&1, congstar, aldi talk, swisscom, sunrise, magenta, e.on, eon, vattenfall, enbw`,
  health: `fielmann, docmorris, mcfit, fitx, urban sports`,
  shopping: `
    otto, mediamarkt, media markt, saturn, galeria, tchibo, deichmann, c&a, kik, tedi, galaxus,
    digitec, kleinanzeigen, about you, xxxlutz`,
  entertainment: `eventim, cinemaxx, cinestar, europa-park, phantasialand, tipico`,
  travel: `eurowings, condor, tui, austrian airlines, motel one, booking`,
  education: `thalia, hugendubel`,
  subscriptions: `sky, rtl+, joyn, waipu, bookbeat, blinkist, disney`,
  insurance: `
    huk, huk-coburg, aok, barmer, techniker krankenkasse, dak, debeka, ergo, devk, helsana, uniqa`,
  personalCare: `dm, rossmann, douglas, bipa, budni`,
  family: `fressnapf, zooplus, futterhaus, playmobil`,
  gifts: `rotes kreuz, caritas, fleurop, ärzte ohne grenzen`,
  other: `deutsche post`,
};
