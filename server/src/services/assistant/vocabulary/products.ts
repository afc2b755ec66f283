import { defineTerms } from './terms';

// Speech arrives without commas, so "milk eggs peanut butter" is divided by knowing the products.

const FRUIT = defineTerms(`
  apple, apricot, avocado, banana, (?:straw|blue|rasp|black|cran)?berr(?:y|ie), cantaloupe, cherr(?:y|ie), clementine,
  coconut, fig, fruit, grape, grapefruit, kiwi, lemon, lime, mango, melon, nectarine, orange, peach, pear,
  pineapple, plum, pomegranate, raisin, tangerine, watermelon`);

const VEGETABLE = defineTerms(`
  artichoke, arugula, asparagus, bean, beet, broccoli, cabbage, carrot, cauliflower, celery, chickpea, chill?i,
  corn, courgette, cucumber, eggplant, garlic, ginger, kale, leek, lentil, lettuce, mushroom, olive, onion,
  pea, pepper, pickle, potato, pumpkin, radish, salad, scallion, shallot, spinach, sprout, squash, tomato,
  vegetable, veggie, zucchini, basil, cilantro, parsley, oregano, rosemary, thyme, cumin, paprika, cinnamon`);

const PROTEIN = defineTerms(`
  bacon, beef, burger, chicken, cod, egg, fish, ham, hamburger, lamb, meat, meatball, pepperoni, pork, prawn,
  salami, salmon, sausage, shrimp, steak, tofu, tuna, turkey`);

const NUT = defineTerms('almond, cashew, hazelnut, nut, peanut, pecan, pistachio, walnut');
const CHEESE = defineTerms('brie, cheddar, feta, mozzarella, parmesan, ricotta');

const PANTRY = defineTerms(`
  applesauce, bagel, baguette, beer, biscuit, bread, bun, butter, cake, candy, cereal, cheerio, cheese, chip,
  chocolate, cocoa, coffee, coke, cookie, couscous, cracker, cream, creamer, crisp, croissant, donut, flour,
  gatorade, goldfish, pepsi, sprite, kombucha, cider, vodka, whiske?y, gin, rum, champagne, sriracha, relish,
  marinara, tahini, cornstarch, nutmeg, turmeric, dill, edamame, jello, pudding, lasagn[ae], lunchmeat,
  granola, guacamole, gum, honey, hummus, ice, jam, jelly, juice, ketchup, lemonade, macaroni, margarine,
  marshmallow, mayo, mayonnaise, milk, muffin, mustard, noodle, nutella, oat, oatmeal, oil, pancake, pasta,
  pesto, pie, pita, pizza, popcorn, popsicle, pretzel, quinoa, ramen, rice, salsa, salt, seltzer, snack, soda, soup,
  spaghetti, sugar, syrup, taco, tea, tortilla, vanilla, vinegar, waffle, water, wine, yeast, yogh?urt`);

const HOUSEHOLD_SUPPLY = defineTerms(`
  advil, aspirin, band-?aid, bandage, batter(?:y|ie), bleach, (?:light)?bulb, candle, charcoal, conditioner,
  deodorant, detergent, diaper, envelope, floss, flower, foil, formula, glue, ibuprofen, kleenex, litter,
  lotion, mouthwash, napkin, napp(?:y|ie), razor, sanitizer, shampoo, soap, sponge, stamp, sunscreen, tampon,
  tape, moisturi[sz]er, hairspray, chapstick, windex, lysol, motrin, propane, tissue, toothbrush, toothpaste, towel, tylenol, vitamin, wipe`);

/** Completes whichever product precedes it: "tomato sauce", "chicken thighs". */
export const PRODUCT_SUFFIX = defineTerms(`
  bag, bar, bottle, box, breast, broth, chop, cleaner, crumb, crust, cube, cup, dip, dough, dressing, drink, extract, fillet,
  filter, finger, flake, food, leg, liquid, mix, nugget, paper, paste, patt(?:y|ie), plate, pod, pouch, powder, puree,
  ring, roll, sauce, seasoning, seed, sheet, shell, slice, softener, spray, spread, stick, stock, tablet, tender, thigh, treat, wing, wrap`);

export const PRODUCT = defineTerms(`
  ${FRUIT}, ${VEGETABLE}, ${PROTEIN}, ${NUT}, ${CHEESE}, ${PANTRY}, ${HOUSEHOLD_SUPPLY}, ${PRODUCT_SUFFIX}`);

/** Things that people list but that do not suggest the shopping list. */
export const BELONGING = defineTerms(`
  backpack, blanket, camera, charger, coat, flashlight, hat, jacket, passport, pillow, raincoat, stroller,
  sweater, swimsuit, underwear, pjs, teddy, medicine, sunblock, sunhat, hairbrush, tent, umbrella, wallet`);

/** Pairs of words that name one product although the first could end an item. */
export const COMPOUND_PRODUCT = defineTerms(`
  (?:${FRUIT}|tomato|carrot) juice, (?:${FRUIT}|vanilla|chocolate) (?:yogh?urt|jam|jelly|ice|syrup|muffin),
  (?:${NUT}|oat|rice|coconut|chocolate) (?:milk|flour), (?:${NUT}|apple|garlic) butter, (?:${CHEESE}|cream|macaroni) cheese,
  (?:olive|coconut|vegetable|avocado|peanut|corn|fish) oil, (?:banana|garlic|pita|corn|raisin) bread,
  (?:chicken|tomato|mushroom|vegetable|noodle|onion|lentil) soup, (?:potato|tortilla|corn|chocolate|pita|vinegar|onion) chip,
  (?:apple|pumpkin|cherry|pecan) pie, (?:rice|carrot|chocolate|coffee|fish) cake, (?:chip|oatmeal|sugar) cookie,
  (?:burger|hamburger|cinnamon) bun, (?:wine|rice) vinegar, (?:corn|flour) tortilla, (?:egg|rice|ramen|chicken) noodle,
  (?:turkey|veggie|beef|pork) (?:burger|bacon|sausage), (?:potato|fruit|egg|tuna) salad, (?:cheese|pepperoni) pizza,
  (?:coconut|soda) water, (?:ice|coconut|diaper) cream, coffee (?:bean|creamer), (?:cherry|grape|plum) tomato, (?:jelly|vanilla) bean,
  paper (?:towel|napkin), fruit snack, ginger (?:ale|beer|tea), garlic salt, chill?i pepper, corn syrup, ice tea, egg white,
  apple cider, vitamin \\w, (?:kids|mens|womens|boys|girls|sports|brussels|swiss|christmas|tennis|glasses|arts) \\w+`);

/** Products whose name contains "and". */
export const CONJOINED_PRODUCT = defineTerms(`
  mac(?:aroni)? and cheese, half and half, salt and vinegar, (?:cream|cheese) and onion, sweet and sour,
  cookies and cream, fish and chips, pork and beans, ben and jerry, head and shoulders, arm and hammer, m and m,
  fruit and nut, arts and crafts, pack and play, black and white`);
