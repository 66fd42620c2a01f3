import type { TermLists } from '../termLists';

export const MERCHANTS: TermLists = {
  food: `
    ifood, rappi, 99food, zé delivery, méqui, habib's, bob's, giraffas, spoleto, outback, madero,
    telepizza, cacau show`,
  groceries: `
    pão de açúcar, assaí, atacadão, zaffari, guanabara, pingo doce, continente, minipreço,
    intermarché, auchan, mercadona, oxxo`,
  transport: `
    99pop, 99 pop, 99app, ipiranga, petrobras, sem parar, conectcar, buser, galp, repsol,
    via verde, carris, navegante, cptm`,
  housing: `leroy merlin, telhanorte, quintoandar, quinto andar`,
  utilities: `
    enel, cemig, copel, cpfl, sabesp, cedae, copasa, comgás, vivo, claro, tim, edp, epal, meo`,
  health: `
    drogasil, droga raia, pague menos, panvel, smart fit, smartfit, gympass, wellhub, fleury, cuf`,
  shopping: `
    mercado livre, shopee, magalu, magazine luiza, americanas, casas bahia, renner, riachuelo, c&a,
    havan, centauro, netshoes, havaianas, kabum, worten, fnac, olx`,
  entertainment: `cinemark, cinépolis, kinoplex, sympla, betano`,
  travel: `latam, gol linhas aéreas, azul linhas aéreas, decolar, cvc, localiza, movida, booking`,
  education: `alura, senac, senai, bertrand`,
  subscriptions: `globoplay, premiere, telecine, sport tv, disney`,
  insurance: `
    unimed, amil, hapvida, sulamérica, porto seguro, bradesco saúde, fidelidade, médis, multicare`,
  personalCare: `boticário, o boticário, natura, avon`,
  family: `petz, cobasi, petlove, ri happy`,
  gifts: `cruz vermelha, apae`,
  other: `ctt`,
};
