import { INDIA } from '@parchi/rules';

import type { Random } from './random';

// These lists are model-made.
const GIVEN =
  `Rahul Amit Priya Mohammed Pooja Sunil Ravi Anita Suresh Neha Vijay Deepak Sanjay Kavita Imran Rajesh Sneha
  Manoj Lakshmi Arjun Fatima Karthik Divya Harpreet Ganesh Meena Vikram Ayesha Santosh Rekha Naveen Swati Abdul Geeta
  Prakash Anjali Gurpreet Mahesh Shabana Ashok Nisha Venkatesh Sarita Joseph Bhavna Dinesh Farhan Jyoti Kiran Lalit
  Madhuri Nitin Omkar Pallavi Rohan Sakshi Tarun Usha Varun Yash Zoya Aditi Bharat Chetan Debashish Esther Gopal Hema
  Ishaan Jagdish Komal Murugan Nandini Parveen Ritu Sourav Tanvi Uday Wasim Tenzin`.split(/\s+/);
const FAMILY = `Kumar Sharma Singh Patel Khan Yadav Gupta Reddy Das Shaikh Verma Nair Patil Jain Mishra Rao Ansari Joshi
  Chauhan Mehta Iyer Ghosh Kaur Pandey Naidu Shah Thakur Pillai Kulkarni Banerjee Gowda Qureshi Agarwal Jadhav Menon
  Tiwari Saini Bose Desai D'Souza Fernandes Gill Hegde Kapoor Mondal Negi Pawar Rathore Sahu Shetty Thomas Bhat Dubey
  Chatterjee Malhotra Sandhu Solanki Bora Mahato Krishnan`.split(/\s+/);
const GIVEN_IN_HINDI = 'राम सीता मोहन सुनीता राजेश गीता अजय पूजा रमेश कविता दिनेश आरती सुरेश ममता विकास'.split(' ');
const FAMILY_IN_HINDI = 'कुमार शर्मा यादव सिंह गुप्ता वर्मा मिश्रा चौहान तिवारी पांडे'.split(' ');

export function drawName({ chance, pickPopular }: Random) {
  const [given, family] = chance(0.08) ? [GIVEN_IN_HINDI, FAMILY_IN_HINDI] : [GIVEN, FAMILY];
  return chance(0.15) ? pickPopular(given) : `${pickPopular(given)} ${pickPopular(family)}`;
}

/** No Indian mobile number begins with 5, so a message from the demo reaches no stranger's phone. */
export const drawPhone = ({ digits }: Random) => `${INDIA}5${digits(9)}`;
