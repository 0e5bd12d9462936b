import { openGazetteer } from '@server/places';

openGazetteer(process.argv[2]).then((gazetteer) => {
  console.log(gazetteer.search('Oslo')[0].country);
  gazetteer.close();
});
