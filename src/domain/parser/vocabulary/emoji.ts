import type { TermLists } from './termLists';

export const EMOJI_TERMS: TermLists = {
  food: `
    ☕, 🍕, 🍔, 🍟, 🌭, 🥪, 🌮, 🌯, 🥙, 🥗, 🍝, 🍜, 🍲, 🍛, 🍣, 🍱, 🥟, 🍤, 🍙, 🍚, 🍗, 🍖, 🥡, 🥐,
    🥯, 🥞, 🍳, 🍦, 🍨, 🍩, 🍪, 🍰, 🧁, 🍫, 🍬, 🍵, 🧋, 🥤, 🍺, 🍻, 🍷, 🥂, 🍸, 🍹, 🥃, 🍶, 🍽, 🍴,
    🥨, 🧇, 🥘, 🍢, 🍡, 🥧, 🍧, 🧆, 🥠, 🍥, 🧃, 🧉, 🍾, 🥣`,
  groceries: `
    🛒, 🥛, 🥚, 🍞, 🥖, 🧀, 🧈, 🥩, 🥓, 🐟, 🍎, 🍏, 🍌, 🍊, 🍋, 🍇, 🍓, 🍉, 🥑, 🍅, 🥦, 🥕, 🥔, 🥬,
    🌽, 🧅, 🧻, 🍐, 🍑, 🍒, 🍍, 🥭, 🥝, 🥒, 🍆, 🧄, 🍄, 🥜, 🍯, 🥫`,
  transport: `
    🚕, 🚖, 🚗, 🚘, 🚙, 🚌, 🚍, 🚎, 🚇, 🚆, 🚄, 🚅, 🚂, 🚃, 🚊, 🚋, ⛽, 🅿, 🛵, 🏍, 🚲, 🛴, ⛴`,
  housing: `🏠, 🏡, 🏘, 🔑, 🔧, 🔨, 🧹`,
  utilities: `💡, ⚡, 🔌, 💧, 🚰, 📶, ☎, 📞, 🌐`,
  health: `💊, 💉, 🩺, 🏥, 🦷, 🩹, 👓, 🚑, 🏋, 🧘`,
  shopping: `
    🛍, 👕, 👖, 👗, 👔, 🧥, 🧦, 👟, 👞, 👠, 👢, 👜, 🎒, 🧢, 🕶, 💍, ⌚, 💻, 🖥, 📱, 🎧, 📷, 🛋, 🪑`,
  entertainment: `
    🎬, 🎥, 🍿, 🎭, 🎟, 🎫, 🎮, 🕹, 🎲, 🎳, 🎤, 🎸, 🎡, 🎢, 🎰, ⚽, 🏀, ⚾, 🎾, ⛳, 🎿`,
  travel: `✈, 🛫, 🛬, 🏨, 🧳, 🏖, 🏝, ⛺, 🛳, 🚢`,
  education: `📚, 📖, 🎓, 🏫, ✏`,
  subscriptions: `📺`,
  insurance: `🛡`,
  personalCare: `💇, 💈, ✂, 💅, 💄, 💆, 🧴, 🧼, 🪥, 🪒`,
  family: `👶, 🍼, 🧸, 🐶, 🐕, 🐱, 🐈, 🐾`,
  gifts: `🎁, 💐, 🌹, 🎂, 🧧, 💝, 🎄`,
  taxesFees: `🧾, 🏛`,
  other: `🚬, 📮`,
  salary: `💼`,
  business: `🤝`,
  investmentIncome: `📈, 💹`,
  refund: `↩`,
  otherIncome: `🏆`,
};
