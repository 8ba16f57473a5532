import type { Command } from '../../src/domain/commands/command';
import { addMarket, addShop, addSr, addTeam } from '../../src/domain/commands/parties';
import type { Random } from './Random';

// Every name and number here is made up.
const MARKETS = ['North Zone', 'Station Bazar', 'নদীর পাড়'];
const TEAMS = ['Padma', 'Meghna', 'Jamuna'];
const SRS = 'Rafiq,Sumon,Nasrin,Habib,তানভীর,Jahid,Mitu,Arif,শাহানা,Kamal,Liton,Rubel'.split(',');
const OWNERS =
  'Abdul Karim,Salma Begum,Tapan Das,Nurul Islam,Farid Ahmed,Rina Saha,Habib Mia,Jamal Uddin,রহিমা খাতুন,বিমল পাল,Shafiq Khan'.split(
    ',',
  );
const ROADS = [
  'Station Road',
  'College Road',
  'Hospital Gate',
  'Old Bazar Lane',
  'Ferry Ghat Road',
];
const SHOP_NAMES = [
  {
    firsts:
      'Karim,New Life,Bismillah,City,Janata,Padma,Shapla,Green,Popular,Al-Amin,Rupali,Modern,Star,Seba,Lucky,Surma,Bondhu,Royal,Unity,Nabil,Central,Asha,Metro,Tista,Prime,Rahman,Sonali,Ekota,Shifa,Delta'.split(
        ',',
      ),
    kinds:
      'Pharmacy,Medical Hall,Traders,Drug House,General Store,Medicine Corner,Store,Enterprise,Mart,Varieties,Brothers,Agency,Pharma,Bazar'.split(
        ',',
      ),
  },
  {
    firsts:
      'মায়ের দোয়া,ভাই ভাই,জনতা,সততা,মদিনা,আরোগ্য,সেবা,নিরাময়,পল্লী,আনন্দ,সোনার বাংলা,বন্ধু,রূপসা,মেঘনা,শান্তি,বড় বাজার,নতুন,আলো,প্রগতি,মিতালী'.split(
        ',',
      ),
    kinds: 'স্টোর,ফার্মেসি,ট্রেডার্স,মেডিকেল হল,ভান্ডার,ঔষধালয়,এন্টারপ্রাইজ,বিতান,জেনারেল স্টোর'.split(','),
  },
].flatMap(({ firsts, kinds }) =>
  firsts.flatMap((first) => kinds.map((kind) => `${first} ${kind}`)),
);

export interface Route {
  readonly srId: string;
  readonly teamId: string;
  readonly marketId: string;
}

/** Markets, teams, SRs and shops in proportion to a book of `size` records. */
export function addParties(run: (command: Command) => string, random: Random, size: number) {
  const phone = () => `01700-000${random.between(100, 999)}`;
  const marketIds = MARKETS.map((name) => run(addMarket({ name })));
  const teamIds = TEAMS.map((name) => run(addTeam({ name })));

  const routes = SRS.slice(0, size < 10_000 ? 6 : 12).map((name, index): Route => {
    const teamId = teamIds[index % TEAMS.length] as string;
    return {
      teamId,
      marketId: marketIds[index % MARKETS.length] as string,
      srId: run(addSr({ name, teamId, phone: phone() })),
    };
  });

  const names = [...SHOP_NAMES];
  const shops = Array.from(
    { length: Math.min(names.length, Math.max(20, Math.round(size / 35))) },
    (_, index) => {
      const route = routes[index % routes.length] as Route;
      const [name = ''] = names.splice(random.between(0, names.length - 1), 1);
      const pin = random.chance(0.6)
        ? {
            lat: random.between(23_700_000, 23_880_000) / 1e6,
            lng: random.between(90_340_000, 90_450_000) / 1e6,
          }
        : { lat: null, lng: null };
      const address = `${random.between(1, 120)} ${random.pick(ROADS)}`;
      return {
        ...route,
        shopId: run(
          addShop({
            marketId: route.marketId,
            name,
            owner: random.pick(OWNERS),
            phone: phone(),
            address,
            ...pin,
          }),
        ),
      };
    },
  );
  return { marketIds, routes, shops };
}
