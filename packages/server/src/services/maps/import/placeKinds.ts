// The one table from OpenStreetMap tags to categories and spoken kinds.
import type { Category } from '@noonward/shared';

export interface KindRule {
  /** The spoken kind. `*` stands for the tag's value. */
  kind: string;
  /** Other words that find this kind in a search. */
  synonyms: string[];
  isListedUnnamed: boolean;
}

/** A kind that is listed only when it has a name. */
function listNamed(kind: string, ...synonyms: string[]): KindRule {
  return { kind, synonyms, isListedUnnamed: false };
}

/** A kind that is useful without a name, and is then listed by its kind. */
function listAll(kind: string, ...synonyms: string[]): KindRule {
  return { kind, synonyms, isListedUnnamed: true };
}

/** `uncategorized` places are found by search, but are not listed as nearby. */
export const KIND_RULES: Record<
  Category | 'uncategorized',
  Record<string, KindRule>
> = {
  food: {
    'amenity=bar': listNamed('Bar'),
    'amenity=biergarten': listNamed('Beer garden', 'pub'),
    'amenity=cafe': listNamed('Café', 'coffee shop', 'coffee'),
    'amenity=fast_food': listNamed('Fast food', 'takeaway', 'takeout'),
    'amenity=food_court': listNamed('Food court'),
    'amenity=ice_cream': listNamed('Ice cream shop', 'ice cream'),
    'amenity=pub': listNamed('Pub'),
    'amenity=restaurant': listNamed('Restaurant'),
  },
  shops: {
    'amenity=marketplace': listAll('Market'),
    'shop=alcohol': listNamed('Off-licence', 'liquor store'),
    'shop=bakery': listNamed('Bakery', 'baker'),
    'shop=beauty': listNamed('Beauty salon'),
    'shop=bookmaker': listNamed('Betting shop', 'bookmaker'),
    'shop=books': listNamed('Bookshop', 'bookstore'),
    'shop=butcher': listNamed('Butcher'),
    'shop=car': listNamed('Car dealer'),
    'shop=chemist': listNamed('Chemist', 'drugstore'),
    'shop=confectionery': listNamed('Sweet shop', 'candy store'),
    'shop=convenience': listNamed(
      'Convenience store',
      'corner shop',
      'grocery'
    ),
    'shop=deli': listNamed('Delicatessen', 'deli'),
    'shop=department_store': listNamed('Department store'),
    'shop=doityourself': listNamed('DIY shop', 'hardware shop'),
    'shop=dry_cleaning': listNamed('Dry cleaner'),
    'shop=florist': listNamed('Florist', 'flower shop'),
    'shop=funeral_directors': listNamed('Funeral director'),
    'shop=greengrocer': listNamed('Greengrocer'),
    'shop=hairdresser': listNamed('Hairdresser', 'barber', 'hair salon'),
    'shop=jewelry': listNamed('Jeweller', 'jewelry shop', 'jewellery shop'),
    'shop=kiosk': listNamed('Kiosk'),
    'shop=laundry': listNamed('Launderette', 'laundry', 'laundromat'),
    'shop=mall': listNamed('Shopping centre', 'shopping mall', 'mall'),
    'shop=newsagent': listNamed('Newsagent'),
    'shop=pawnbroker': listNamed('Pawnbroker', 'pawn shop'),
    'shop=shoes': listNamed('Shoe shop'),
    'shop=supermarket': listAll('Supermarket', 'grocery store', 'grocery'),
    'shop=tailor': listNamed('Tailor'),
    'shop=ticket': listAll('Ticket office'),
    'shop=toys': listNamed('Toy shop'),
    'shop=travel_agency': listNamed('Travel agent', 'travel agency'),
    'shop=variety_store': listNamed('Variety store', 'pound shop'),
    'shop=*': listNamed('* shop'),
  },
  transport: {
    'aeroway=aerodrome': listNamed('Airport'),
    'aeroway=terminal': listNamed('Airport terminal'),
    'amenity=bicycle_rental': listNamed('Bicycle hire', 'bike rental'),
    'amenity=bus_station': listAll('Bus station', 'coach station'),
    'amenity=car_rental': listNamed('Car hire', 'car rental'),
    'amenity=ferry_terminal': listAll('Ferry terminal', 'ferry'),
    'amenity=fuel': listNamed('Petrol station', 'gas station'),
    'amenity=parking': listNamed('Car park', 'parking', 'parking lot'),
    'amenity=taxi': listAll('Taxi rank', 'taxi', 'taxi stand'),
    'highway=bus_stop': listAll('Bus stop', 'bus'),
    'public_transport=platform': listAll('Public transport stop', 'bus stop'),
    'public_transport=station': listNamed('Station'),
    'railway=halt': listNamed('Railway station', 'train station', 'station'),
    'railway=station': listNamed('Railway station', 'train station', 'station'),
    'railway=subway_entrance': listAll('Metro entrance', 'metro', 'subway'),
    'railway=train_station_entrance': listAll('Station entrance'),
    'railway=tram_stop': listAll('Tram stop', 'tram'),
    'station=subway': listNamed(
      'Metro station',
      'subway station',
      'tube station',
      'underground station',
      'metro',
      'station'
    ),
  },
  health: {
    'amenity=clinic': listAll('Clinic', 'health centre'),
    'amenity=dentist': listAll('Dentist'),
    'amenity=doctors': listAll('Doctor', 'GP', 'surgery'),
    'amenity=hospital': listNamed('Hospital'),
    'amenity=nursing_home': listNamed('Nursing home', 'care home'),
    'amenity=pharmacy': listAll('Pharmacy', 'chemist', 'drugstore'),
    'amenity=veterinary': listAll('Vet', 'veterinary', 'veterinarian'),
    'healthcare=alternative': listNamed('Alternative medicine'),
    'healthcare=centre': listNamed('Health centre', 'clinic'),
    'healthcare=yes': listNamed('Health service'),
    'healthcare=*': listNamed('*'),
    'shop=hearing_aids': listNamed('Hearing aid shop'),
    'shop=optician': listNamed('Optician'),
  },
  services: {
    'amenity=atm': listAll('Cash machine', 'ATM', 'cashpoint'),
    'amenity=bank': listAll('Bank'),
    'amenity=bureau_de_change': listNamed(
      'Currency exchange',
      'bureau de change'
    ),
    'amenity=cinema': listNamed('Cinema', 'movie theater'),
    'amenity=drinking_water': listAll('Drinking water', 'water fountain'),
    'amenity=kindergarten': listNamed('Nursery', 'kindergarten', 'preschool'),
    'amenity=library': listAll('Library'),
    'amenity=parcel_locker': listAll('Parcel locker'),
    'amenity=police': listAll('Police station', 'police'),
    'amenity=post_box': listAll('Post box', 'letter box', 'mailbox'),
    'amenity=post_office': listAll('Post office'),
    'amenity=telephone': listAll('Public telephone', 'phone box', 'payphone'),
    'amenity=toilets': listAll(
      'Toilets',
      'toilet',
      'public toilet',
      'restroom',
      'bathroom',
      'WC',
      'loo'
    ),
    'amenity=townhall': listNamed('Town hall', 'city hall'),
    'amenity=*': listNamed('*'),
    'craft=*': listNamed('* workshop'),
    'leisure=fitness_centre': listNamed('Gym', 'fitness centre'),
    'leisure=sports_centre': listNamed('Sports centre', 'leisure centre'),
    'office=employment_agency': listNamed('Employment agency', 'job centre'),
    'office=estate_agent': listNamed('Estate agent'),
    'office=government': listNamed('Government office'),
    'office=lawyer': listNamed('Lawyer', 'solicitor'),
    'place_of_worship=christian': listNamed('Church', 'place of worship'),
    'place_of_worship=jewish': listNamed('Synagogue', 'place of worship'),
    'place_of_worship=muslim': listNamed('Mosque', 'place of worship'),
    'information=office': listAll('Tourist information'),
    'tourism=guest_house': listNamed('Guest house', 'bed and breakfast'),
    'tourism=hostel': listNamed('Hostel'),
    'tourism=hotel': listNamed('Hotel'),
    'tourism=museum': listNamed('Museum'),
  },
  uncategorized: {
    'amenity=fountain': listNamed('Fountain'),
    'amenity=grave_yard': listNamed('Cemetery', 'graveyard'),
    'building=*': listNamed('Building'),
    'historic=*': listNamed('Historic site', 'monument', 'memorial'),
    'landuse=allotments': listNamed('Allotments'),
    'landuse=cemetery': listNamed('Cemetery', 'graveyard'),
    'landuse=commercial': listNamed('Area'),
    'landuse=industrial': listNamed('Area'),
    'landuse=recreation_ground': listNamed('Recreation ground', 'park'),
    'landuse=residential': listNamed('Area'),
    'landuse=retail': listNamed('Area'),
    'landuse=village_green': listNamed('Village green', 'park'),
    'leisure=dog_park': listAll('Dog park'),
    'leisure=pitch': listNamed('Sports pitch'),
    'leisure=playground': listAll('Playground'),
    'leisure=*': listNamed('*'),
    'man_made=bridge': listNamed('Bridge'),
    'man_made=pier': listNamed('Pier'),
    'man_made=works': listNamed('Factory'),
    'natural=beach': listNamed('Beach'),
    'natural=wood': listNamed('Woodland'),
    'office=*': listNamed('Office'),
    'place=city': listNamed('City'),
    'place=hamlet': listNamed('Village'),
    'place=neighbourhood': listNamed('Neighbourhood'),
    'place=quarter': listNamed('Neighbourhood'),
    'place=square': listNamed('Square'),
    'place=suburb': listNamed('Neighbourhood'),
    'place=town': listNamed('Town'),
    'place=village': listNamed('Village'),
    'tourism=*': listNamed('*'),
  },
};

/** Street furniture and signs, which the `*` rules must not turn into places. */
export const IGNORED_TAGS: ReadonlySet<string> = new Set([
  'amenity=bench',
  'amenity=bicycle_parking',
  'amenity=charging_station',
  'amenity=clock',
  'amenity=motorcycle_parking',
  'amenity=parking_entrance',
  'amenity=parking_space',
  'amenity=shelter',
  'amenity=vending_machine',
  'amenity=waste_basket',
  'amenity=waste_disposal',
  'tourism=information',
]);
