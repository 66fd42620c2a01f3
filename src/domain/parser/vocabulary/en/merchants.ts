import type { TermLists } from '../termLists';

export const MERCHANTS: TermLists = {
  food: `
    maccas, maccies, mickey d's, mcds, sbux, chipotle, chick-fil-a, wendys, panera, sweetgreen,
    cava, shake shack, in-n-out, jimmy johns, arbys, ihop, dennys, olive garden, panda express,
    wingstop, peets, dutch bros, grubhub, postmates, seamless, menulog, skipthedishes, pret,
    greggs, nandos, costa, wagamama, wetherspoons, timmies, hungry jacks, blue bottle, philz,
    la colombe, zaxby's, culver's, whataburger, raising cane's, bojangles, sonic drive-in, qdoba,
    jersey mike's`,
  groceries: `
    trader joes, whole foods, kroger, safeway, publix, wegmans, albertsons, heb, sprouts,
    sams club, instacart, blue apron, tesco, sainsburys, asda, morrisons, waitrose, ocado, co-op,
    woolies, woolworths, coles, loblaws, sobeys, no frills, wholefds, wm supercenter, wal-mart, samsclub,
    costco whse, h-e-b`,
  transport: `
    chevron, exxon, mobil, sunoco, arco, amtrak, greyhound, megabus, zipcar, citi bike, waymo, tfl,
    mta, bart, caltrain, trainline, national express, via rail, jiffy lube, autozone, aaa, citgo,
    valero, marathon gas, phillips 66, conoco, speedway`,
  housing: `home depot, lowes, b&q, bunnings, u-haul, uhaul, taskrabbit, adt`,
  utilities: `
    comcast, xfinity, verizon, at&t, t-mobile, tmobile, spectrum, cox, mint mobile, google fi,
    pg&e, con ed, coned, duke energy, national grid, british gas, octopus energy, edf,
    thames water, virgin media, bt, ee, o2, giffgaff, telstra, optus, agl, rogers, telus, directv`,
  health: `
    cvs, walgreens, rite aid, specsavers, chemist warehouse, planet fitness, equinox, puregym,
    classpass, peloton, ymca, kaiser, betterhelp`,
  shopping: `
    target, best buy, macys, nordstrom, kohls, tj maxx, tk maxx, marshalls, old navy, gap,
    forever 21, lululemon, rei, wayfair, staples, dollar tree, argos, john lewis, currys, kmart,
    jb hi-fi, canadian tire, goodwill, amzn, amzn mktp, bestbuy`,
  entertainment: `
    amc, regal, cinemark, odeon, cineworld, fandango, stubhub, seatgeek, topgolf, six flags,
    disney world, draftkings, fanduel, gamestop`,
  travel: `
    delta, united airlines, american airlines, southwest, jetblue, alaska airlines,
    spirit airlines, air canada, westjet, qantas, jetstar, virgin atlantic, jet2, premier inn,
    travelodge, turo, super 8, motel 6`,
  education: `barnes and noble, waterstones, chegg, kumon, sallie mae`,
  subscriptions: `
    prime, peacock, sling, espn, siriusxm, pandora music, nyt, nytimes, new york times, wsj,
    economist, headspace, ynab, now tv, costco membership`,
  insurance: `
    geico, state farm, allstate, progressive, liberty mutual, usaa, aetna, cigna, blue cross,
    humana, aviva, admiral, direct line, bupa, medibank, nrma`,
  personalCare: `ulta, supercuts, great clips, superdrug, lush`,
  family: `petco, petsmart, chewy, pets at home, pampers, huggies`,
  gifts: `red cross, salvation army, oxfam, st jude, moonpig`,
  taxesFees: `turbotax, h&r block`,
  other: `usps, royal mail`,
};
