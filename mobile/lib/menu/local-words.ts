/** Each line holds words that mean the same on a menu. Spellings that only sound alike need no entry. */
export const LOCAL_WORDS = [
  'chicken murgh murg murga murgi kozhi kodi koli kombdi चिकन मुर्ग मुर्गा',
  'mutton gosht ghosht gost goat lamb bakra mangsho maas mamsam मटन गोश्त',
  'biryani biriyani briyani beriani बिरयानी बिर्याणी',
  'pulao pulav pilaf pilau palav पुलाव',
  'karahi kadai kadhai kadahi karai कड़ाही कढ़ाई',
  'kebab kabab kabob kebap कबाब',
  'seekh sheekh shish सीख',
  'korma kurma qorma कोरमा',
  'keema qeema kheema mince minced कीमा',
  'curry curries gravy salan rassa kari करी',
  'butter makhani makhni makkhan बटर मखनी',
  'saag palak spinach साग पालक',
  'tikka टिक्का',
  'tandoori tandoor तंदूरी',
  'malai cream creamy मलाई',
  'matar mattar mutter peas मटर',
  'haleem हलीम',
  'nihari nehari निहारी',
  'paya paaya paye trotters पाया',
  'chops chaap champ चाप',
  'galouti galawati galauti गलौटी',
  'raan leg रान',
  'rogan roghan रोगन',
  'josh जोश',
  'hot spicy तीखा',
].map((line) => line.normalize('NFD').split(' '));

/** Words that say nothing about which dish is meant. */
export const FILLER_WORDS: ReadonlySet<string> = new Set('and with the of in ka ki ke aur dish dishes'.split(' '));
