import type { TermLists } from './termLists';

export const GLOBAL_MERCHANTS: TermLists = {
  food: `
    mcdonalds, mcdonald's, mcdonald, starbucks, kfc, burger king, dominos, domino's, pizza hut,
    papa johns, dunkin, taco bell, five guys, popeyes, tim hortons, krispy kreme, uber eats,
    ubereats, deliveroo, just eat, doordash, glovo, wolt, foodpanda, too good to go`,
  groceries: `
    aldi, lidl, costco, carrefour, walmart, spar, hellofresh, hello fresh, 7-eleven, seven eleven`,
  transport: `uber, lyft, bolt, didi, cabify, freenow, blablacar, flixbus, shell, bp, esso, texaco`,
  utilities: `vodafone, starlink`,
  shopping: `
    amazon, ebay, etsy, aliexpress, temu, shein, ikea, zara, h&m, uniqlo, muji, nike, adidas, puma,
    primark, decathlon, apple store, samsung, xiaomi, huawei, vinted, zalando, asos, tiktok shop`,
  entertainment: `
    steam, playstation, ps5, xbox, nintendo, epic games, roblox, fortnite, minecraft, pokemon,
    ticketmaster, eventbrite, disneyland, legoland`,
  travel: `
    airbnb, booking.com, expedia, agoda, vrbo, trip.com, hotels.com, hostelworld, skyscanner,
    getyourguide, hilton, marriott, hyatt, sheraton, ibis, novotel, holiday inn, hertz, avis, sixt,
    europcar, ryanair, easyjet, wizz air, vueling, lufthansa, klm, air france, british airways,
    iberia, emirates, qatar airways, turkish airlines, eurostar, interrail`,
  education: `udemy, coursera, duolingo, babbel, skillshare, masterclass, edx, italki, preply`,
  subscriptions: `
    netflix, spotify, disney+, disney plus, hbo, hbo max, hulu, paramount+, amazon prime,
    prime video, apple tv, apple music, apple one, app store, icloud, google one, google drive,
    google play, youtube, youtube premium, deezer, tidal, audible, kindle unlimited, crunchyroll,
    dazn, twitch, patreon, substack, dropbox, adobe, photoshop, canva, figma, notion, github,
    microsoft 365, office 365, chatgpt, openai, 1password, nordvpn, xbox game pass, game pass,
    playstation plus, ps plus, linkedin, tinder, bumble, strava, discord, zoom`,
  insurance: `allianz, axa, generali, metlife`,
  personalCare: `sephora, nivea, l'oreal`,
  gifts: `unicef, wwf, greenpeace, gofundme, wikipedia`,
  other: `fedex, dhl`,
  business: `upwork, fiverr`,
};
