import type { TermLists } from '../termLists';

export const MERCHANTS: TermLists = {
  food: `
    mcdo, macdo, quick, flunch, o'tacos, brioche dorée, buffalo grill, hippopotamus, st-hubert`,
  groceries: `
    leclerc, auchan, intermarché, super u, hyper u, monoprix, monop, franprix, picard, biocoop,
    naturalia, grand frais, colruyt, delhaize, migros, coop, iga, provigo, saq`,
  transport: `
    sncf, ratp, ouigo, inoui, vélib, heetch, totalenergies, norauto, feu vert, midas, stm, stib,
    sncb, cff, tcl`,
  housing: `leroy merlin, castorama, brico dépôt, bricomarché, foncia, rona`,
  utilities: `
    edf, engie, veolia, suez, sfr, bouygues, free mobile, freebox, livebox, sosh, orange, proximus,
    swisscom, vidéotron, hydro-québec`,
  health: `doctolib, basic-fit, fitness park, afflelou, krys, jean coutu, pharmaprix`,
  shopping: `
    fnac, darty, cdiscount, leboncoin, kiabi, la redoute, conforama, gifi, galeries lafayette,
    maisons du monde, celio, back market`,
  entertainment: `
    ugc, pathé, gaumont, mk2, parc astérix, puy du fou, futuroscope, fdj, pmu, winamax`,
  travel: `transavia, air transat, club med, center parcs, abritel, booking`,
  education: `acadomia, openclassrooms, gibert`,
  subscriptions: `canal+, canal plus, molotov, bein, mediapart, disney`,
  insurance: `maif, macif, maaf, matmut, mma, gmf, groupama, mgen`,
  personalCare: `nocibé, marionnaud, yves rocher`,
  family: `maxi zoo, zooplus, king jouet, jouéclub`,
  gifts: `croix-rouge, restos du cœur, restos du coeur, téléthon, interflora, secours populaire`,
  other: `la poste, colissimo, mondial relay`,
};
