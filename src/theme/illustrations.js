/** Default club covers by category. */
export const covers = {
  hiking: require('../../assets/illustrations/cover-hiking.jpg'),
  exercise: require('../../assets/illustrations/cover-exercise.jpg'),
  volunteering: require('../../assets/illustrations/cover-volunteering.jpg'),
  self_development: require('../../assets/illustrations/cover-self_development.jpg'),
  hobby: require('../../assets/illustrations/cover-hobby.jpg'),
  social: require('../../assets/illustrations/cover-social.jpg'),
};

export const illustrations = {
  tea: covers.social,
  trail: covers.hiking,
  book: covers.self_development,
  blossoms: require('../../assets/illustrations/blossoms.jpg'),
  coffee: require('../../assets/illustrations/coffee.jpg'),
  cosmos: require('../../assets/illustrations/cosmos.jpg'),
  lanterns: require('../../assets/illustrations/lanterns.jpg'),
  lighthouse: require('../../assets/illustrations/lighthouse.jpg'),
  persimmon: require('../../assets/illustrations/persimmon.jpg'),
  picnic: require('../../assets/illustrations/picnic.jpg'),
  pond: require('../../assets/illustrations/pond.jpg'),
  village: require('../../assets/illustrations/village.jpg'),
  welcomeMan: require('../../assets/illustrations/welcome-man.jpg'),
  welcomeWoman: require('../../assets/illustrations/welcome-woman.jpg'),
};
