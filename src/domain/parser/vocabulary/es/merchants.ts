import type { TermLists } from '../termLists';

export const MERCHANTS: TermLists = {
  food: `
    rappi, pedidosya, didi food, telepizza, vips, 100 montaditos, goiko, sanborns, juan valdez,
    macdonalds`,
  groceries: `
    mercadona, eroski, alcampo, consum, hipercor, ahorramás, bonpreu, oxxo, soriana, chedraui,
    aurrera, bodega aurrera, coto, jumbo, carulla, d1, tottus, plaza vea, unimarc`,
  transport: `
    renfe, iryo, ouigo, alsa, repsol, cepsa, moeve, pemex, ypf, copec, terpel, transmilenio,
    indriver, bicimad, ecobici, galp`,
  housing: `leroy merlin, sodimac, bricomart, infonavit`,
  utilities: `
    iberdrola, endesa, naturgy, movistar, orange, yoigo, jazztel, digi, másmóvil, telcel, telmex,
    izzi, totalplay, megacable, cfe, edenor, edesur, metrogas, enel, entel, tigo`,
  health: `smart fit, basic-fit, farmacias similares, farmatodo, cruz verde`,
  shopping: `
    el corte inglés, corte inglés, mercado libre, mercadolibre, wallapop, coppel, liverpool,
    falabella, ripley, bershka, pccomponentes, mediamarkt, fnac`,
  entertainment: `cinépolis, cinemex, cinesa, yelmo, portaventura`,
  travel: `
    aeroméxico, volaris, viva aerobus, avianca, latam, air europa, aerolíneas argentinas, despegar,
    edreams, meliá, booking`,
  education: `platzi, domestika, casa del libro`,
  subscriptions: `filmin, movistar plus, vix, atresplayer, disney`,
  insurance: `mapfre, sanitas, adeslas, asisa, línea directa, mutua madrileña, gnp, osde`,
  personalCare: `primor, druni`,
  family: `tiendanimal, kiwoko, dodot`,
  gifts: `cruz roja, cáritas, teletón`,
  taxesFees: `afip, sunat, dian`,
};
