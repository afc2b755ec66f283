export const COMMON_GROCERIES = `
  apples, apple juice, avocados, bacon, bagels, bananas, batteries, beans, beef, beer, biscuits,
  blueberries, bread, broccoli, butter, cabbage, carrots, celery, cereal, cheese, chicken, chips,
  chocolate, coffee, cookies, corn, crackers, cream, cream cheese, cucumber, cat food, diapers,
  dish soap, dog food, eggs, fish, flour, garlic, grapes, ham, honey, ice cream, jam, juice,
  ketchup, laundry detergent, lemons, lettuce, light bulbs, limes, mayonnaise, milk, mushrooms,
  mustard, napkins, noodles, nuts, oat milk, oatmeal, olive oil, onions, orange juice, oranges,
  paper towels, pasta, peaches, peanut butter, pears, peas, pepper, peppers, pizza, pork, potatoes,
  raspberries, rice, salad, salmon, salt, sausages, shampoo, soap, soup, spinach, strawberries,
  sugar, tea, tissues, toilet paper, tomatoes, toothpaste, tortillas, trash bags, tuna, turkey,
  vinegar, water, wine, yogurt
`
  .trim()
  .split(/,\s+/);
